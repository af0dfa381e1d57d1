import { fireEventAsync, screen } from '@testing-library/react-native';

import { createSpecimenLines, PASSPORT_SPECIMEN } from '../../dev/specimen';
import { listDocuments } from '../../src/storage/repositories/documentRepository';
import { fakeCamera } from './fakeCamera';
import { type FakeImage, writeFakeImage } from './fakeImages';
import { fillField, pressButton, pressControl } from './renderApp';

export const PASSPORT_LINES = createSpecimenLines(PASSPORT_SPECIMEN);

/** Goes from the Documents tab through the person and template steps. */
export async function startDocument(query = 'uk passport') {
    await pressControl('tab', 'Documents');
    await pressButton('Add a document');
    await pressButton('Continue');
    await chooseTemplate(query);
}

/** Picks the first search result. */
export async function chooseTemplate(query: string) {
    await fillField('Search countries and documents', query);

    const rows = await screen.findAllByRole('button', { name: /^(?!Back$|Close$|Clear search$)/ });

    await fireEventAsync.press(rows[0]);
}

export async function fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(valuesByLabel)) await fillField(label, text);
}

export async function takePhoto({ fileStore }, image: Partial<FakeImage>) {
    fakeCamera.takePhoto = () => writeFakeImage(fileStore, image);
    await pressButton(/^(Take photo|Add page)$/);
    await screen.findByRole('button', { name: 'Retake', disabled: false });
}

export function waitForForm() {
    return screen.findByRole('button', { name: 'Save', disabled: false });
}

export async function saveForm() {
    await pressButton('Save');
    await screen.findByRole('button', { name: 'More actions' });
}

export function getFieldValue(label: string): string {
    return screen.getByLabelText(label).props.value;
}

export function readDocuments({ database }) {
    return database.read((manager) => listDocuments(manager));
}
