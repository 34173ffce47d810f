// Takes a file by a click or a drop, and hands on its bytes.
import { LIMITS } from '@ohtli/contract';
import { cloudUploadOutline } from 'ionicons/icons';
import { useState, type ChangeEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from './Callout';
import { Ionicon } from './Ionicon';
import { TwoLines } from './TwoLines';

interface FileDropProps {
  label: string;
  hint: string;
  busy: boolean;
  onFile: (file: Uint8Array<ArrayBuffer>) => void;
}

export function FileDrop({ label, hint, busy, onFile }: FileDropProps) {
  const { t } = useTranslation();
  const [name, setName] = useState<string>();
  const [tooLarge, setTooLarge] = useState(false);

  async function take({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    // The same file may be chosen again once it has been mended.
    target.value = '';
    if (!file) return;
    setTooLarge(file.size > LIMITS.uploadBytes);
    if (file.size > LIMITS.uploadBytes) return;
    setName(file.name);
    onFile(new Uint8Array(await file.arrayBuffer()));
  }

  return (
    <>
      <div className="relative flex items-center gap-4 rounded-choice border-2 border-dashed border-line p-4 focus-within:border-brand hover:border-brand">
        <Ionicon icon={cloudUploadOutline} className="size-7 text-action" />
        <TwoLines
          main={busy ? t('common.reading') : (name ?? t('common.chooseFile'))}
          under={hint}
        />
        <input
          type="file"
          aria-label={label}
          disabled={busy}
          onChange={take}
          className="absolute inset-0 size-full cursor-pointer opacity-0"
        />
      </div>
      {tooLarge && (
        <Callout kind="fault">
          {t('common.tooLarge', { mb: LIMITS.uploadBytes / 2 ** 20 })}
        </Callout>
      )}
    </>
  );
}
