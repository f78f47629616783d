import { useRef } from 'react';
import { makeStyles } from '../../Themes';
import { View } from 'react-native';
import Icon from '../Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A sheet of actions. An action runs after the sheet has closed; falsy entries are skipped.
 *
 * @param {{ actions: Array<{ icon: string, label: string, description?: string, tone?: string, isSelected?: boolean, onPress: () => void } | false> }} props
 */
const ActionMenu = ({ actions, ...sheetProps }) => {
  const styles = useStyles();
  const sheetRef = useRef(null);

  return (
    <Sheet ref={sheetRef} {...sheetProps}>
      <View style={styles.actions}>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            tone={action.tone}
            title={action.label}
            subtitle={action.description}
            isSelected={action.isSelected}
            trailing={
              action.isSelected && <Icon name="check" color="primary" />
            }
            onPress={() => sheetRef.current.close(action.onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  actions: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
}));

export default ActionMenu;
