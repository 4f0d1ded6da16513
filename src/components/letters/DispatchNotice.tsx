import { useTranslation } from 'react-i18next';
import {
  isRestricted,
  type Dispatch,
  type MailItem,
} from '../../../domain/mail/MailItem';
import { useFormatters } from '../../i18n/useFormatters';
import { DISPATCH_TONES } from '../mail/mailAppearance';
import { LabelValue, Notice } from '../ui';

function getMessageKey(item: MailItem, dispatch: Dispatch) {
  if (dispatch.bouncedAt !== null) {
    return 'bounced';
  }
  if (dispatch.state !== 'ready' || item.channel === 'email') {
    return dispatch.state;
  }
  if (dispatch.letterAttachmentId) {
    return 'printed';
  }
  return isRestricted(item) ? 'toPrintRestricted' : 'toPrint';
}

export function DispatchNotice({
  item,
  dispatch,
}: {
  item: MailItem;
  dispatch: Dispatch;
}) {
  const { t } = useTranslation('letters');
  const { formatLongDate } = useFormatters();
  const messageKey = getMessageKey(item, dispatch);
  return (
    <>
      <Notice
        tone={
          messageKey === 'bounced' ? 'danger' : DISPATCH_TONES[dispatch.state]
        }
        message={t(`dispatch.state.${messageKey}`, {
          date: formatLongDate(dispatch.sentDate ?? dispatch.stateChangedAt),
        })}
      />
      {dispatch.providerMessage ? (
        <LabelValue
          label={t('dispatch.providerMessage')}
          value={dispatch.providerMessage}
        />
      ) : null}
      {dispatch.trackingNumber ? (
        <LabelValue
          label={t('dispatch.trackingNumber')}
          value={dispatch.trackingNumber}
        />
      ) : null}
    </>
  );
}
