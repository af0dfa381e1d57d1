import type { Template } from '../domain/template';
import { ALL_TEMPLATES } from './catalog';

export const CUSTOM_TEMPLATE_ID = 'custom';

const TEMPLATES_BY_ID = new Map(ALL_TEMPLATES.map((template) => [template.id, template]));

/** The pattern-free templates that serve any country, without the custom template. */
export const GENERIC_TEMPLATES = ALL_TEMPLATES.filter(({ id, country }) => !country && id !== CUSTOM_TEMPLATE_ID);

/** An unknown `templateId` comes from a newer release through sync or a backup, and resolves to the custom template. */
export function getTemplate(templateId: string): Template {
    return TEMPLATES_BY_ID.get(templateId) ?? getTemplate(CUSTOM_TEMPLATE_ID);
}

export function listCountryTemplates(country: string): Template[] {
    return ALL_TEMPLATES.filter((template) => template.country === country);
}

/** Returns the pattern-free template for the same kind of document. */
export function getGenericTemplate({ docType, isResidencePermit }: Pick<Template, 'docType' | 'isResidencePermit'>) {
    const genericTemplate = GENERIC_TEMPLATES.find((template) =>
        isResidencePermit ? template.isResidencePermit : template.docType === docType
    );

    return genericTemplate ?? getTemplate(CUSTOM_TEMPLATE_ID);
}

/** The document type in text that leaves the app (reminders, calendar files), where a title could reveal the number. */
export function getDocumentTypeName(templateId: string): string {
    const template = getTemplate(templateId);

    return template.id === CUSTOM_TEMPLATE_ID ? 'document' : template.name;
}
