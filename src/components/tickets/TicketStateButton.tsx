import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TICKET_STATES } from '@/server/src/rules/enums';
import { updateRecord } from '@/src/application/records';
import type { TicketView } from '@/src/database/repositories/tickets';
import type { TicketState } from '@/src/domain/tickets';
import { useAction } from '@/src/hooks/useAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import { sizeScale, spacingScale } from '@/src/theme/tokens';

import { APPEARANCE_BY_STATE } from './ticket-appearance';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { OptionSheet } from '../ui/OptionSheet';
import { StatusBadge } from '../ui/StatusBadge';
import { Touchable } from '../ui/Touchable';

type Props = { ticket: TicketView };

/** The state badge of a ticket that the user may edit. It changes the state without the form. */
export function TicketStateButton({ ticket }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const changeState = useAction((state: TicketState) => updateRecord(runtime, 'ticket', ticket, { state }));
  const stateLabel = t(`terms.ticketState.${ticket.state}`);

  return (
    <>
      <Touchable
        aria-label={t('common.labelAndValue', { label: t('terms.field.state'), value: stateLabel })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <StatusBadge label={stateLabel} {...APPEARANCE_BY_STATE[ticket.state]} />
        <Icon name="chevron-down" size="medium" color="tertiary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('terms.field.state')}
          options={TICKET_STATES.map((value) => ({
            value,
            label: t(`terms.ticketState.${value}`),
            leading: <IconTile {...APPEARANCE_BY_STATE[value]} />,
          }))}
          value={ticket.state}
          onSelect={changeState.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch area from making the badge row higher.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xxs,
    minHeight: sizeScale.touchTarget,
    marginVertical: -10,
  },
});
