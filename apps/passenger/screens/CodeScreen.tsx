// She types the code that was texted to her.
import { accountEndpoints, spacedPhone } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { enterWithCode } from '../api/session';
import { SubmitButton } from '../components/SubmitButton';
import { Txt } from '../components/Txt';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { Page } from '../layout/Page';
import { CodeBoxes } from '../sections/sign-in/CodeBoxes';
import { ResendCode } from '../sections/sign-in/ResendCode';
import { useSession } from '../store/session';

const codeEntry = accountEndpoints.verifyCode.input.pick({ code: true });

export function CodeScreen() {
  const { t } = useTranslation();
  const { phone = '', sentAt = 0 } =
    useSession(({ awaitedCode }) => awaitedCode) ?? {};
  const form = useCheckedForm(codeEntry, { code: '' }, ({ code }) =>
    enterWithCode(phone, code)
  );
  return (
    <Page
      back
      actions={<SubmitButton label={t('signIn.verify')} form={form} />}
    >
      <Txt kind="title">{t('signIn.codeTitle')}</Txt>
      <Txt tone="muted">
        {t('signIn.codeSentTo', { phone: spacedPhone(phone) })}
      </Txt>
      <CodeBoxes control={form.control} onFilled={form.submit} />
      <ResendCode phone={phone} sentAt={sentAt} onSent={() => form.reset()} />
    </Page>
  );
}
