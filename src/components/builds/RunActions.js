import { useNavigation } from '@react-navigation/native';
import { usePipelineMenuItems } from '../../hooks/usePipelineMenuItems.js';
import { useServices } from '../../hooks/useServices.js';
import IconButton from '../common/IconButton.js';
import MenuButton from '../common/MenuButton.js';

export default function RunActions({ pipeline, run }) {
  const navigation = useNavigation();
  const { device } = useServices();
  const setupItems = usePipelineMenuItems(pipeline.id);
  const runsItem = {
    label: 'All runs',
    icon: 'list-outline',
    onPress: () => navigation.navigate('PipelineRuns', { pipelineId: pipeline.id }),
  };

  return (
    <>
      {Boolean(run.url) && (
        <IconButton
          icon="open-outline"
          size={22}
          label="Open in your CI"
          onPress={() => device.openUrl(run.url)}
        />
      )}
      <MenuButton title={pipeline.name} items={[runsItem, ...setupItems]} />
    </>
  );
}
