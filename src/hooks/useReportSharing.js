import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getAnnouncementsId } from '../../domain/conversations.js';
import { formatReportAnnouncement } from '../utils/reports/reportAnnouncement.js';
import { buildReportPdf } from '../utils/reports/reportPdf.js';
import { useConfirmation } from './useConfirmation.js';
import { useSendMessage } from './useSendMessage.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

/** Returns the two ways to send out `report`. Both work offline. */
export function useReportSharing(report, noteAuthor) {
  const navigation = useNavigation();
  const { files, locale } = useServices();
  const requestConfirmation = useConfirmation();
  const sendMessage = useSendMessage();
  const showToast = useToast();
  const [isSharingPdf, setIsSharingPdf] = useState(false);

  async function sharePdf() {
    setIsSharingPdf(true);
    try {
      await files.sharePdf(
        buildReportPdf(report, { locale, noteAuthorName: noteAuthor?.displayName }),
      );
    } catch {
      showToast({ message: 'The PDF couldn’t be created. Try again.', isError: true });
    } finally {
      setIsSharingPdf(false);
    }
  }

  async function postAnnouncement() {
    const isConfirmed = await requestConfirmation({
      title: 'Announce this report?',
      message: 'It goes to Announcements as a message, and everyone in the project is notified.',
      confirmLabel: 'Announce',
    });
    if (!isConfirmed) return;

    const conversationId = getAnnouncementsId(report.project.id);
    sendMessage({ conversationId, body: formatReportAnnouncement(report, locale) });
    navigation.navigate('Conversation', { conversationId });
  }

  return { sharePdf, isSharingPdf, postAnnouncement };
}
