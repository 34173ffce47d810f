// What each side has written, over the box for the next answer.
import type { ReplyOf } from '@ohtli/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AskBeforeLeaving } from '../../components/form/AskBeforeLeaving';
import { EndpointForm } from '../../components/form/EndpointForm';
import { ParagraphField } from '../../components/form/fields';
import { Panel } from '../../components/Panel';
import { momentText } from '../../utils/formats';

const SIDES = {
  passenger: 'rounded-bl bg-well',
  operator: 'ml-auto rounded-br bg-tint',
};

export function TicketConversation(ticket: ReplyOf<'inspectTicket'>) {
  const { t } = useTranslation();
  const [sent, setSent] = useState(0);
  const names = { passenger: ticket.passengerName, operator: 'Ohtli' };
  const opening = { ...ticket, author: 'passenger' as const };

  return (
    <Panel title={t('support.conversation')}>
      <ol className="space-y-3 border-b border-line pb-5">
        {[opening, ...ticket.replies].map(
          ({ id, author, message, createdAt }) => (
            <li
              key={id}
              className={`w-fit max-w-[85%] rounded-choice px-4 py-3 ${SIDES[author]}`}
            >
              <p className="mb-1 text-caption text-muted">
                <b>{names[author]}</b> · {momentText(createdAt)}
              </p>
              <p className="whitespace-pre-wrap">{message}</p>
            </li>
          )
        )}
      </ol>
      <EndpointForm
        key={sent}
        endpoint="answerTicket"
        values={{ id: ticket.id, message: '' }}
        label={t('support.send')}
        onDone={() => setSent(sent + 1)}
      >
        <ParagraphField
          name="message"
          label={t('support.answer')}
          hint={t('support.answerHint')}
        />
        <AskBeforeLeaving />
      </EndpointForm>
    </Panel>
  );
}
