import { useCopyText } from '../../hooks/useCopyText.js';
import { useServices } from '../../hooks/useServices.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import SectionHeader from '../common/SectionHeader.js';

export default function ContactRows({ person: { email, phone } }) {
  const { device } = useServices();
  const copyText = useCopyText();
  if (!email && !phone) return null;

  // A tablet has no dialer, and a phone can lack a mail app.
  function openContactUrl(url, text) {
    device.openUrl(url).catch(() => copyText(text, `Copied ${text}`));
  }

  return (
    <>
      <SectionHeader title="Contact" />
      <RowGroup>
        {Boolean(phone) && (
          <ListRow
            title="Call"
            subtitle={phone}
            leading={<IconBox icon="call-outline" tone="success" />}
            hasChevron
            onPress={() => openContactUrl(`tel:${phone.replace(/[^\d+]/g, '')}`, phone)}
          />
        )}
        {Boolean(email) && (
          <ListRow
            title="E-mail"
            subtitle={email}
            leading={<IconBox icon="mail-outline" />}
            hasChevron
            onPress={() => openContactUrl(`mailto:${email}`, email)}
          />
        )}
      </RowGroup>
    </>
  );
}
