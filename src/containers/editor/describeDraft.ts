import type { Draft } from '../../domain/draft';
import { formatCount } from '../../domain/labels';
import { CUSTOM_TEMPLATE_ID, getTemplate } from '../../templates/lookup';

const STATES = { add: 'Not saved yet', scan: 'Not saved yet', edit: 'Changes not saved', renew: 'Renewal not saved' };

/** `Passport · 2 pages · Not saved yet` */
export function describeDraft({ mode, title, templateId, pages }: Draft): string {
    const name = templateId && templateId !== CUSTOM_TEMPLATE_ID ? getTemplate(templateId).name : 'New document';

    return [title || name, ...(pages.length > 0 ? [formatCount(pages.length, 'page')] : []), STATES[mode]].join(' · ');
}
