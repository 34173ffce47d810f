// A schematic of Mexico City, from Azcapotzalco to Coyoacán.
import type { CitySketch } from '../sketch';
import { AVENUES } from './avenues';
import { CENTRAL_NEIGHBOURHOODS } from './central-neighbourhoods';
import { INNER_NEIGHBOURHOODS } from './inner-neighbourhoods';
import { LANDMARKS } from './landmarks';
import { OUTER_NEIGHBOURHOODS } from './outer-neighbourhoods';

export const MEXICO_CITY: CitySketch = {
  origin: { lat: 19, lng: -99 },
  avenues: AVENUES,
  neighbourhoods: [
    ...CENTRAL_NEIGHBOURHOODS,
    ...INNER_NEIGHBOURHOODS,
    ...OUTER_NEIGHBOURHOODS,
  ],
  landmarks: LANDMARKS,
  roundabouts: `
Glorieta de la Diana: 4251,1716
Glorieta del Ángel: 4270,1677
Glorieta del Ahuehuete: 4289,1638
Glorieta de Colón: 4332,1547
Glorieta Simón Bolívar: 4406,1433
Glorieta de los Insurgentes: 4237,1631
Plaza Villa de Madrid: 4200,1664
Plaza de la República: 4363,1546`,
  parks: `
Bosque de Chapultepec: 4220,1850 4165,1850 4205,1940 4150,1920 4270,1860
  4190,1995 4120,1990 4245,1930
Alameda Central: 4357,1440
Parque México: 4122,1692 4107,1697
Parque España: 4150,1713
Bosque de San Juan de Aragón: 4570,890 4610,860`,
  closures: `
Zócalo: 4321,1336
Palacio Nacional: 4319,1320
Catedral: 4342,1333
Plaza Río de Janeiro: 4207,1607
Jardín Ramón López Velarde: 4104,1564
Hospital General: 4129,1525`,
  gardens: `
Plaza Río de Janeiro: 4209,1603
Plaza Luis Cabrera: 4163,1589
Jardín Pushkin: 4192,1550
Jardín Ramón López Velarde: 4098,1565
Plaza de la Ciudadela: 4298,1498
Jardín de las Artes Gráficas: 4128,1480
Alameda de Santa María: 4493,1570
Parque Lincoln: 4298,1960
Parque Hundido: 3785,1785
Parque de los Venados: 3722,1555
Jardín Centenario: 3495,1638`,
  lakes: `
Lago de Chapultepec: 4238,1880 4218,1888 4208,1862 4222,1853 4218,1832 4236,1836
  4238,1880
Lago Mayor: 4200,1995 4175,2018 4164,1990 4182,1970 4200,1995`,
};
