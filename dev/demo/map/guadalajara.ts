// A smaller schematic: Guadalajara from the Minerva to the Hospicio Cabañas.
import type { CitySketch } from './sketch';

const MAIN = `
Avenida Vallarta: 6744,3895 6750,3590
Avenida Juárez: 6750,3590 6752,3420
Avenida Javier Mina: 6752,3420 6720,3280
Calzada Independencia: 6580,3510 6752,3420 6930,3340
Avenida Federalismo: 6580,3555 6930,3540
Avenida López Mateos: 6640,3960 6744,3895 6930,3790`;

const SECONDARY = `
Avenida de los Maestros: 6930,3790 6930,3540 6930,3340 6900,3250
Belisario Domínguez: 6900,3250 6720,3280 6560,3360
Avenida Washington: 6560,3360 6580,3510 6580,3555 6600,3750 6640,3960
Avenida Niños Héroes: 6675,3938 6665,3690 6660,3468
Avenida Chapultepec: 6594,3690 6930,3685
Avenida México: 6795,3866 6795,3687
Calzada González Gallo: 6625,3486 6570,3435`;

const SIGHTS = `
Catedral de Guadalajara: 6770,3470
Hospicio Cabañas: 6769,3375
La Minerva: 6744,3895
Templo Expiatorio: 6738,3590`;

export const GUADALAJARA: CitySketch = {
  origin: { lat: 20, lng: -103 },
  avenues: [
    [{ highway: 'primary', maxspeed: '50' }, MAIN],
    [{ highway: 'secondary', maxspeed: '40' }, SECONDARY],
  ],
  roundabouts: `
Glorieta Minerva: 6744,3895
Glorieta de los Niños Héroes: 6665,3690`,
  neighbourhoods: [
    {
      name: 'Zona Centro',
      at: '6767,3475 6710,3500 6830,3470',
      grid: [1, 130, 120],
      columns: `Mezquitán, Contreras Medellín, González Ortega, Santa Mónica,
        Pedro Loza, *Avenida Alcalde, Liceo, Belén, Venustiano Carranza,
        Humboldt`,
      rows: `Hospital, Juan Álvarez, Manuel Acuña, Angulo, Garibaldi,
        San Felipe, Juan Manuel, Avenida Hidalgo, *Morelos, Pedro Moreno,
        López Cotilla, Madero, Prisciliano Sánchez, Miguel Blanco, Libertad,
        Avenida La Paz`,
    },
    {
      name: 'Americana',
      at: '6720,3630 6800,3620 6630,3620',
      grid: [-2, 150, 140],
      columns: `Marsella, Progreso, Colonias, *Robles Gil, Argentina,
        Avenida Enrique Díaz de León, Escorza, Camarena`,
      rows: `Justo Sierra, Morelos, Pedro Moreno, López Cotilla, *Libertad,
        Avenida La Paz, Lerdo de Tejada, Guadalupe Zuno`,
    },
    { name: 'Arcos Vallarta', at: '6710,3790', grid: [0, 170, 170] },
    { name: 'Ladrón de Guevara', at: '6850,3760', grid: [8, 170, 200] },
    { name: 'Analco', at: '6670,3400', grid: [22, 150, 170] },
    { name: 'La Perla', at: '6800,3330', grid: [15, 150, 170] },
  ],
  parks: 'Parque Agua Azul: 6592,3480',
  closures: 'Plaza de la Liberación: 6772,3450',
  gardens: `
Plaza de Armas: 6762,3469
Parque Revolución: 6757,3556`,
  lakes: '',
  landmarks: [
    [{ tourism: 'attraction' }, SIGHTS],
    [{ amenity: 'theatre' }, 'Teatro Degollado: 6771,3444'],
    [{ amenity: 'marketplace' }, 'Mercado San Juan de Dios: 6756,3400'],
  ],
};
