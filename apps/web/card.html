<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="strict-origin" />
    <meta property="csp-nonce" nonce="CSP_NONCE" />
    <title>Ohtli</title>
  </head>
  <body>
    <noscript
      >Activa JavaScript para escribir tu tarjeta. Turn on JavaScript to enter
      your card.</noscript
    >
    <script type="module" src="/src/pages/card/main.tsx"></script>
  </body>
</html>
