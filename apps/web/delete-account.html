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
      >Activa JavaScript para eliminar tu cuenta. Turn on JavaScript to delete
      your account.</noscript
    >
    <script type="module" src="/src/pages/delete-account/main.tsx"></script>
  </body>
</html>
