import { useNavigation } from '@react-navigation/native';
import { formatRunName } from '../../../domain/builds/runs.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { usePipelineMenuItems } from '../../hooks/usePipelineMenuItems.js';
import MenuButton from '../common/MenuButton.js';

export default function RunMenuButton({ pipeline, run }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const items = [
    {
      label: 'All runs',
      icon: 'list-outline',
      onPress: () => navigation.navigate('PipelineRuns', { pipelineId: run.pipelineId }),
    },
    run.url && {
      label: 'Open in CI',
      icon: 'open-outline',
      onPress: () => openUrl(run.url),
    },
    ...usePipelineMenuItems(run.pipelineId),
  ];

  return <MenuButton title={formatRunName(pipeline, run)} items={items} />;
}
