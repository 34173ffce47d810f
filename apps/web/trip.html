<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="data:," />
    <title>Ohtli</title>
  </head>
  <body>
    <noscript>
      Activa JavaScript para seguir el viaje. Turn on JavaScript to follow the
      trip.
    </noscript>
    <script type="module" src="/src/pages/trip/main.tsx"></script>
  </body>
</html>
