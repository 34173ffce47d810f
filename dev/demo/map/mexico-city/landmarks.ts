// Well-known places of Mexico City, under OpenStreetMap's tags.
import type { TaggedListing } from '../sketch';

const SIGHTS = `
Palacio Nacional: 4325,1313
Torre Latinoamericana: 4338,1405
Castillo de Chapultepec: 4205,1819
Plaza Garibaldi: 4408,1390
Plaza de las Tres Culturas: 4512,1370
Fuente de Cibeles: 4200,1664
Diana Cazadora: 4251,1716
World Trade Center: 3946,1742`;

const MONUMENTS = `
Ángel de la Independencia: 4270,1677
Monumento a la Revolución: 4363,1546
Hemiciclo a Juárez: 4350,1441`;

const MUSEUMS = `
Museo Nacional de Antropología: 4260,1863
Museo del Templo Mayor: 4349,1314
Museo Nacional de Arte: 4364,1394
Museo Tamayo: 4257,1817
Museo Soumaya: 4407,2047
Museo Frida Kahlo: 3551,1625
Papalote Museo del Niño: 4113,1947`;

const MARKETS = `
Mercado de Medellín: 4100,1635
Mercado de San Juan: 4300,1447
Mercado de La Merced: 4260,1235
Mercado de Coyoacán: 3527,1617`;

const MALLS = `
Reforma 222: 4290,1617
Parque Delta: 4028,1540
Plaza Universidad: 3672,1660
Antara: 4392,2025`;

const HOSPITALS = `
Hospital General de México: 4130,1520
Centro Médico Nacional Siglo XXI: 4080,1535
Hospital Español: 4375,1945`;

const STADIUMS = `
Arena México: 4245,1520
Plaza de Toros México: 3833,1782
Palacio de los Deportes: 4053,0998
Estadio Olímpico Universitario: 3320,1921`;

const CHURCHES = `
Catedral Metropolitana: 4343,1331
Basílica de Guadalupe: 4847,1176`;

const BUS_STATIONS = `
Central de Autobuses del Norte: 4795,1400
Terminal de Autobuses TAPO: 4305,1120
Central de Autobuses del Sur: 3430,1380`;

const TERMINALS = `
Aeropuerto Terminal 1: 4355,0840
Aeropuerto Terminal 2: 4215,0785`;

const METRO = `
Insurgentes: 4234,1629
Sevilla: 4219,1706
Chapultepec: 4208,1763
Cuauhtémoc: 4257,1547
Balderas: 4273,1490
Salto del Agua: 4269,1422
Pino Suárez: 4257,1330
San Lázaro: 4303,1148
Pantitlán: 4153,0722
Tacubaya: 4025,1872
Hidalgo: 4373,1470
Bellas Artes: 4363,1416
Revolución: 4392,1542
Chabacano: 4088,1357
Xola: 3952,1378
Portales: 3698,1416
Tasqueña: 3440,1425
Niños Héroes: 4194,1505
Centro Médico: 4066,1553
Etiopía: 3957,1562
Zapata: 3707,1650
Coyoacán: 3614,1707
Chilpancingo: 4059,1686
Auditorio: 4255,1920
Polanco: 4336,1910
Buenavista: 4463,1531`;

export const LANDMARKS: TaggedListing[] = [
  [
    {
      place: 'square',
      tourism: 'attraction',
      alt_name: 'Plaza de la Constitución',
    },
    'Zócalo: 4326,1332',
  ],
  [
    { amenity: 'theatre', tourism: 'attraction' },
    'Palacio de Bellas Artes: 4350,1413',
  ],
  [{ amenity: 'theatre' }, 'Auditorio Nacional: 4247,1949'],
  [{ amenity: 'library' }, 'Biblioteca Vasconcelos: 4474,1508'],
  [{ amenity: 'cinema' }, 'Cineteca Nacional: 3606,1645'],
  [
    { amenity: 'university', short_name: 'UNAM' },
    'Ciudad Universitaria: 3325,1870',
  ],
  [{ tourism: 'attraction' }, SIGHTS],
  [{ tourism: 'attraction', historic: 'monument' }, MONUMENTS],
  [{ tourism: 'museum' }, MUSEUMS],
  [{ amenity: 'marketplace' }, MARKETS],
  [{ shop: 'mall' }, MALLS],
  [{ amenity: 'hospital' }, HOSPITALS],
  [{ leisure: 'stadium' }, STADIUMS],
  [{ amenity: 'place_of_worship', tourism: 'attraction' }, CHURCHES],
  [{ amenity: 'bus_station' }, BUS_STATIONS],
  [{ aeroway: 'terminal' }, TERMINALS],
  [{ railway: 'station', station: 'subway', network: 'STC Metro' }, METRO],
];
