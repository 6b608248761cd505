import { useNavigation } from '@react-navigation/native';
import { formatRunName } from '../../../domain/builds/runs.js';
import { usePipelineMenuItems } from '../../hooks/usePipelineMenuItems.js';
import { useServices } from '../../hooks/useServices.js';
import MenuButton from '../common/MenuButton.js';

export default function RunMenuButton({ pipeline, run }) {
  const navigation = useNavigation();
  const { device } = useServices();
  const items = [
    {
      label: 'All runs',
      icon: 'list-outline',
      onPress: () => navigation.navigate('PipelineRuns', { pipelineId: run.pipelineId }),
    },
    run.url && {
      label: 'Open in CI',
      icon: 'open-outline',
      onPress: () => device.openUrl(run.url),
    },
    ...usePipelineMenuItems(run.pipelineId),
  ];

  return <MenuButton title={formatRunName(pipeline, run)} items={items} />;
}
