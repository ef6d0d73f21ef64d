// People write these around a name, and most texts do not.
const BEFORE = /(^|\s)(?:hz\.\s*|(?:hz|ha[zd]h?rat|hazreti|حضرت|سيدنا|হ[যজ]রত)\s+)(?=\S)/gi;
const AFTER =
  /\s+(?:\((?:as|a\.s\.?|saw|ra|r\.a\.?|আঃ?|সাঃ?|রাঃ?)\)|a\.s\.?|pbuh|al[ae][iy]hi ?ss?[ae]l[aâ]m|عل[يی][هہ] السلام)(?=\s|$)/gi;

const BLESSING =
  /\s+(?:\(?(?:swt|s\.a\.[wv]\.?|ﷺ)\)?|(?<=muhamm[ae]d\s+)sa[wv]|صل[ىيی] الل[هہ] عل[يی][هہ] وسلم|رض[ىيی] الل[هہ] عن[هہ]ا?)(?=\s|$)/gi;

export function withoutHonorifics(typed: string): string {
  return typed.replace(BEFORE, '$1').replace(AFTER, '').replace(BLESSING, '');
}
