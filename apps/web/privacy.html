<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Ohtli</title>
  </head>
  <body>
    <noscript
      >Activa JavaScript para leer el aviso de privacidad. Turn on JavaScript to
      read the privacy notice.</noscript
    >
    <script type="module" src="/src/pages/privacy/main.tsx"></script>
  </body>
</html>
