import { normalizeSearchText } from './search';

/** English, French, German, Spanish, Portuguese, Italian, Dutch, Polish and Irish, without accents. */
const MONTH_NAMES = [
    'january janvier januar janner enero janeiro gennaio januari styczen stycznia eanair',
    'february fevrier februar febrero fevereiro febbraio februari luty lutego feabhra',
    'march mars marz mrz marzo marco maart mrt marzec marca marta',
    'april avril abril aprile kwiecien kwietnia aibrean',
    'may mai mayo maio maggio mei maj maja bealtaine',
    'june juin juni junio junho giugno czerwiec czerwca meitheamh',
    'july juillet juli julio julho luglio lipiec lipca iuil',
    'august aout agosto augustus sierpien sierpnia lunasa',
    'september septembre septiembre setembro settembre wrzesien wrzesnia',
    'october octobre oktober octubre outubro ottobre pazdziernik pazdziernika',
    'november novembre noviembre novembro listopad listopada samhain',
    'december decembre dezember diciembre dezembro dicembre grudzien grudnia nollaig',
].map((names) => names.split(' '));

const MIN_ABBREVIATION_LENGTH = 3;

/** Returns the one-based month of a name or an abbreviation, or null if `word` is unknown or ambiguous (`jui`). */
export function parseMonthName(word: string): number | null {
    const prefix = normalizeSearchText(word);

    if (prefix.length < MIN_ABBREVIATION_LENGTH) return null;

    // "mei" is Dutch for May and also starts the Irish name of June, so a full name takes precedence.
    const exactIndex = MONTH_NAMES.findIndex((names) => names.includes(prefix));

    if (exactIndex >= 0) return exactIndex + 1;

    const [month, otherMonth] = MONTH_NAMES.flatMap((names, index) =>
        names.some((name) => name.startsWith(prefix)) ? [index + 1] : []
    );

    return month && !otherMonth ? month : null;
}
