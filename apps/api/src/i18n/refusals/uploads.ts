// Why a file was not read, and how to mend it.

const unreadable = (es: string, en: string) => ({ status: 422, es, en });

export const uploadRefusals = {
  boundary_not_geojson: unreadable(
    'El archivo no es JSON válido: tiene un error de sintaxis o está incompleto. Si es un shapefile o un KML, expórtalo como GeoJSON.',
    'The file is not valid JSON: it has a syntax error or is cut short. If it is a shapefile or KML, export it as GeoJSON.'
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
  statement_without_header: unreadable(
    'No encontramos un encabezado con Fecha, Abono (o Depósitos, o Importe) y Referencia (o Concepto). Si es un Excel o un PDF, guárdalo como CSV.',
    'We found no header with Fecha, Abono (or Depósitos, or Importe) and Referencia (or Concepto). If this is an Excel or PDF file, save it as CSV.'
  ),
  statement_empty: unreadable(
    'El archivo no tiene movimientos.',
    'The file has no movements.'
  ),
  statement_too_long: unreadable(
    'El archivo pasa del límite de {limit} renglones. Exporta menos días.',
    'The file is over the limit of {limit} lines. Export fewer days.'
  ),
  statement_broken_line: unreadable(
    'El renglón {line} no cuadra con el encabezado: le sobra un separador o le faltan comillas.',
    'Line {line} does not fit the header: it has a stray separator or a missing quote.'
  ),
  statement_bad_date: unreadable(
    'En el renglón {line}, «{cell}» no es una fecha que ya haya llegado. Escríbela como 31/01/2027.',
    'On line {line}, “{cell}” is not a date that has already come. Write it as 31/01/2027.'
  ),
  statement_dates_ambiguous: unreadable(
    'En el renglón {line}, «{cell}» puede llevar primero el día o el mes. Indica cuál.',
    'On line {line}, “{cell}” may have the day or the month first. Say which.'
  ),
  statement_bad_amount: unreadable(
    'En el renglón {line}, «{cell}» no es un monto claro, o es demasiado grande. Escríbelo como 1250.00.',
    'On line {line}, “{cell}” is not clearly an amount, or is too large. Write it as 1250.00.'
  ),
  statement_bad_sign: unreadable(
    'En el renglón {line}, «{cell}» no dice si es cargo o abono. Escribe - o +.',
    'On line {line}, “{cell}” does not say whether money went out or came in. Write - or +.'
  ),
};
