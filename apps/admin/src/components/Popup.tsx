// The one shell of every dialog. It is open for as long as it is rendered.
import { useId, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

interface PopupProps {
  title: string;
  about?: string;
  onClose: () => void;
  children: ReactNode;
}

const showAsModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function Popup({ title, about, onClose, children }: PopupProps) {
  const { t } = useTranslation();
  const titleId = useId();
  const wasTypedIn = useRef(false);

  function askBeforeEscaping(escape: SyntheticEvent) {
    if (wasTypedIn.current && !confirm(t('common.discard')))
      escape.preventDefault();
  }

  return createPortal(
    <dialog
      ref={showAsModal}
      aria-labelledby={titleId}
      onInput={() => (wasTypedIn.current = true)}
      onCancel={askBeforeEscaping}
      onClose={onClose}
      className="w-[34rem] rounded-sheet bg-card p-6 text-ink shadow-soft backdrop:bg-scrim/60"
    >
      <h2 id={titleId} className="text-heading font-bold">
        {title}
      </h2>
      {about && <p className="mt-1 text-muted">{about}</p>}
      <div className="mt-5">{children}</div>
    </dialog>,
    document.body
  );
}
