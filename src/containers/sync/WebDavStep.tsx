import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { EyeClosedIcon, EyeIcon, ServerIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { IconButton } from '../../components/atoms/IconButton';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { StepIntro } from '../../components/molecules/StepIntro';
import { TextField } from '../../components/molecules/TextField';
import type { SyncAccount } from '../../services/syncStore';
import { useSyncSetupStore } from '../../store/syncSetup';
import { parseWebDavAccount, type WebDavInput } from '../../sync/webDavAccount';
import { useBackInterceptor } from '../common/useBackInterceptor';

interface WebDavStepProps {
    isBusy: boolean;
    onBack(): void;
    onSubmit(account: SyncAccount): void;
}

export function WebDavStep({ isBusy, onBack, onSubmit }: WebDavStepProps) {
    const input = useSyncSetupStore((state) => state.webDavInput);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [isPasswordShown, setIsPasswordShown] = useState(false);
    const usernameRef = useRef<TextInput>(null);
    const passwordRef = useRef<TextInput>(null);
    const { account, errors } = parseWebDavAccount(input);

    useBackInterceptor(onBack);

    function submitForm() {
        setIsSubmitted(true);
        if (!account) return;
        Keyboard.dismiss();
        onSubmit(account);
    }

    function getFieldProps(name: keyof WebDavInput) {
        return {
            value: input[name],
            error: isSubmitted ? errors[name] : null,
            autoCapitalize: 'none' as const,
            onChangeText: (text: string) =>
                useSyncSetupStore.setState(({ webDavInput }) => ({ webDavInput: { ...webDavInput, [name]: text } })),
        };
    }

    return (
        <ScreenLayout
            header={{ title: 'Set up sync', onBack }}
            footer={<ActionButton label="Connect" isBusy={isBusy} onPress={submitForm} />}
        >
            <StepIntro
                icon={ServerIcon}
                title="Your WebDAV server"
                message="Your login is stored only on this phone."
            />
            <TextField
                {...getFieldProps('url')}
                label="Server address"
                placeholder="https://cloud.example.com/dav"
                hint="Your provider’s settings list it as the WebDAV address."
                inputMode="url"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => usernameRef.current?.focus()}
            />
            <TextField
                {...getFieldProps('username')}
                ref={usernameRef}
                label="Username"
                autoComplete="username"
                inputMode="email"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordRef.current?.focus()}
            />
            <TextField
                {...getFieldProps('password')}
                ref={passwordRef}
                label="Password"
                hint="Use an app password if your server offers them."
                autoComplete="current-password"
                secureTextEntry={!isPasswordShown}
                returnKeyType="go"
                onSubmitEditing={submitForm}
                trailing={
                    <IconButton
                        icon={isPasswordShown ? EyeClosedIcon : EyeIcon}
                        label={isPasswordShown ? 'Hide password' : 'Show password'}
                        size={20}
                        onPress={() => setIsPasswordShown(!isPasswordShown)}
                    />
                }
            />
        </ScreenLayout>
    );
}
