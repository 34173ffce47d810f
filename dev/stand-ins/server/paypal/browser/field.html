<!doctype html>
<!-- One of the imitation's card fields, named by the address's fragment. -->
<html lang="en">
  <meta charset="utf-8" />
  <title>Card field</title>
  <style>
    body {
      margin: 2px;
    }
    input {
      box-sizing: border-box;
      width: 100%;
      height: 48px;
    }
  </style>
  <input inputmode="numeric" />
  <script type="module">
    const name = location.hash.slice(1);
    const input = document.querySelector('input');
    input.ariaLabel = name;

    const luhnSum = (digits) =>
      [...digits]
        .reverse()
        .map((digit, index) => digit * (1 + (index % 2)))
        .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);

    const CHECKS = {
      Number: (digits) => digits.length >= 13 && luhnSum(digits) % 10 === 0,
      Expiry: (digits) => /^(0[1-9]|1[0-2])(20)?\d\d$/.test(digits),
      Cvv: (digits) => /^\d{3,4}$/.test(digits),
    };

    addEventListener('message', async ({ data: { look, sendTo }, ports }) => {
      const digits = input.value.replace(/\D/g, '');
      if (look) {
        input.placeholder = look.placeholder;
        Object.assign(input.style, look.style.input);
      }
      const body = new URLSearchParams({ number: digits });
      const reply =
        sendTo &&
        (await fetch(sendTo, { method: 'POST', body }).catch(() => {}));
      ports[0].postMessage({ isValid: CHECKS[name](digits), sent: reply?.ok });
    });
  </script>
</html>
