// What Mexican addresses abbreviate, and which of their words say little.

const list = (words: string) => words.trim().split(/\s+/);

/** Each word, then its abbreviations. */
const SHORTENED = `
  avenida:av:ave:avda:avd calle:cll calzada:calz:clz cerrada:cda:cerr
  boulevard:blvd:blvr:blv:bulevar:boulevar privada:priv:pvda callejon:cjon
  prolongacion:prol circuito:cto retorno:ret:rtno andador:and carretera:carr
  glorieta:gta plaza:pza:plz viaducto:viad periferico:perif colonia:col
  fraccionamiento:fracc doctor:dr doctora:dra general:gral licenciado:lic
  ingeniero:ing arquitecto:arq profesor:prof:profr profesora:profa:profra
  maestro:mtro presidente:pdte coronel:cnel capitan:cap san:sn santa:sta
  santo:sto senora:sra nuestra:ntra republica:rep norte:nte oriente:ote
  poniente:pte ciudad:cd francisco:fco maria:ma guadalupe:gpe gonzalez:glez:gzz
  hernandez:hdez:hdz martinez:mtz rodriguez:rdz fernandez:fdez hospital:hosp
  escuela:esc secundaria:sec preparatoria:prepa universidad:univ nacional:nal
  mercado:mdo septiembre:sept metrobus:mb`;

export const ABBREVIATIONS = new Map(
  list(SHORTENED).flatMap((entry) => {
    const [word = '', ...shortForms] = entry.split(':');
    return shortForms.map((short) => [short, word] as const);
  })
);

export const FILLERS = new Set(
  list('de del el la las los al en y e con esquina entre the of vial calle')
);

/** People and maps swap these freely for one street. */
export const STREET_TYPES = new Set(
  list('calle avenida calzada boulevard paseo')
);

export const NUMBERED_STREETS = new Set(
  list('calle avenida eje retorno andador norte sur oriente poniente')
);

/** Often left out, though they can tell two streets apart. */
const QUALIFIERS = new Set(
  list(`
    cerrada privada callejon prolongacion retorno andador eje colonia
    fraccionamiento estacion doctor doctora general licenciado ingeniero
    arquitecto profesor profesora maestro presidente coronel capitan
    norte sur oriente poniente`)
);

const TELLING = 1;

/** How much a word says about which place is meant. */
export function weightOf(word: string): number {
  if (STREET_TYPES.has(word)) return 0.1;
  if (FILLERS.has(word)) return 0.03;
  if (/^\D$/.test(word)) return 0.15;
  return QUALIFIERS.has(word) ? 0.35 : TELLING;
}

export const isTelling = (word: string) => weightOf(word) === TELLING;
