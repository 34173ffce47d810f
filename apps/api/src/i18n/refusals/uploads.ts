// Why a file was not read, and how to mend it.

const unreadable = (es: string, en: string) => ({ status: 422, es, en });

export const uploadRefusals = {
  boundary_not_geojson: unreadable(
    'El archivo no es GeoJSON, o está incompleto. Si es un shapefile o un KML, expórtalo como GeoJSON.',
    'The file is not GeoJSON, or is cut short. If it is a shapefile or KML, export it as GeoJSON.'
  ),
  boundary_without_area: unreadable(
    'El archivo no contiene ningún Polygon ni MultiPolygon de GeoJSON. Las líneas y los puntos no encierran un área.',
    'The file holds no GeoJSON Polygon or MultiPolygon. Lines and points enclose no area.'
  ),
  boundary_malformed: unreadable(
    'Un polígono está mal formado: cada anillo necesita al menos tres puntos [longitud, latitud] en números.',
    'A polygon is malformed: each ring needs at least three [longitude, latitude] points, as numbers.'
  ),
  boundary_projected: unreadable(
    'Las coordenadas están proyectadas en metros, como {point}. Exporta el archivo en grados (WGS 84, EPSG:4326).',
    'The coordinates are projected, in metres, such as {point}. Export the file in degrees (WGS 84, EPSG:4326).'
  ),
  boundary_swapped: unreadable(
    'La latitud y la longitud están invertidas, como en {point}. GeoJSON lleva primero la longitud.',
    'Latitude and longitude are swapped, as in {point}. GeoJSON puts the longitude first.'
  ),
  boundary_abroad: unreadable(
    'El punto {point} queda fuera de México, donde la longitud es negativa y la latitud positiva.',
    'The point {point} lies outside Mexico, where longitude is negative and latitude positive.'
  ),
  boundary_expired: unreadable(
    'Ese límite se subió hace días. Súbelo de nuevo.',
    'That boundary was uploaded days ago. Upload it again.'
  ),
};
