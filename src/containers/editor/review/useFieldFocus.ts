import { useRef } from 'react';
import type { TextInput, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { PlainInputProps } from '../../../components/atoms/PlainInput';

/** Keeps the label of a revealed input in view. */
const LABEL_CLEARANCE = 24;

/** Chains the inputs' return keys in the order of `inputKeys`. `formRef` belongs on a view at the top of the scroll content. */
export function useFieldFocus(inputKeys: string[]) {
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const formRef = useRef<View>(null);
    const inputsRef = useRef<Record<string, TextInput | null>>({});

    function getInputProps(
        key: string
    ): Pick<PlainInputProps, 'ref' | 'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'> {
        const nextKey = inputKeys[inputKeys.indexOf(key) + 1];

        return {
            ref: (input) => {
                inputsRef.current[key] = input;
            },
            returnKeyType: nextKey ? 'next' : 'done',
            submitBehavior: nextKey ? 'submit' : 'blurAndSubmit',
            onSubmitEditing: () => nextKey && inputsRef.current[nextKey]?.focus(),
        };
    }

    function revealInput(key: string | undefined): void {
        const input = key && inputsRef.current[key];

        if (!input || !formRef.current) return;

        input.focus();
        input.measureLayout(formRef.current, (_left, top) => scrollRef.current?.scrollTo({ y: top - LABEL_CLEARANCE }));
    }

    return { scrollRef, formRef, getInputProps, revealInput };
}
