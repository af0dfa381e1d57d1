import type { Draft } from '../../domain/draft';
import { formatCount } from '../../domain/labels';
import { CUSTOM_TEMPLATE_ID, getTemplate } from '../../templates/lookup';

const MODE_LABELS = { add: 'New', scan: 'New', edit: 'Changes to', renew: 'Renewal of' };

/** `New: Passport, 2 pages` */
export function describeDraft({ mode, title, templateId, pages }: Draft): string {
    const templateName = templateId && templateId !== CUSTOM_TEMPLATE_ID ? getTemplate(templateId).name : 'Document';
    const pageText = pages.length > 0 ? `, ${formatCount(pages.length, 'page')}` : '';

    return `${MODE_LABELS[mode]}: ${title || templateName}${pageText}`;
}
