// Stands in for what a phone shows over the app: its dialer, settings and so on.

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  fields: Partial<HTMLElementTagNameMap[Tag]>
) => Object.assign(document.createElement(tag), fields);

/** Resolves when it closes, to whether `action` was pressed. */
export function showSystemSheet(
  title: string,
  text: string,
  action?: string
): Promise<boolean> {
  const form = element('form', { method: 'dialog' });
  form.append(
    element('h2', { textContent: title }),
    element('p', { textContent: text }),
    ...[action, 'Close'].flatMap((value) =>
      value ? element('button', { value, textContent: value }) : []
    )
  );
  const sheet = element('dialog', {
    className: 'system-sheet',
    ariaLabel: title,
    open: true,
  });
  sheet.append(form);
  document.body.append(sheet);
  return new Promise((resolve) => {
    sheet.onclose = () => {
      sheet.remove();
      resolve(sheet.returnValue === action);
    };
  });
}
