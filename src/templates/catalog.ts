import type { Template } from '../domain/template';
import unitedArabEmirates from './ae.json';
import australia from './au.json';
import brazil from './br.json';
import canada from './ca.json';
import switzerland from './ch.json';
import china from './cn.json';
import germany from './de.json';
import spain from './es.json';
import france from './fr.json';
import unitedKingdom from './gb.json';
import generic from './generic.json';
import hongKong from './hk.json';
import ireland from './ie.json';
import india from './in.json';
import italy from './it.json';
import japan from './jp.json';
import southKorea from './kr.json';
import macao from './mo.json';
import mexico from './mx.json';
import netherlands from './nl.json';
import newZealand from './nz.json';
import philippines from './ph.json';
import poland from './pl.json';
import singapore from './sg.json';
import taiwan from './tw.json';
import unitedStates from './us.json';

/** JSON imports widen enum values to `string`; a test checks every file against `templateSchema`. */
export const ALL_TEMPLATES = [
    unitedArabEmirates,
    australia,
    brazil,
    canada,
    switzerland,
    china,
    germany,
    spain,
    france,
    unitedKingdom,
    generic,
    hongKong,
    ireland,
    india,
    italy,
    japan,
    southKorea,
    macao,
    mexico,
    netherlands,
    newZealand,
    philippines,
    poland,
    singapore,
    taiwan,
    unitedStates,
].flat() as Template[];
