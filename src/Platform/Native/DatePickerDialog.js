import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, ScrollView, Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../Themes';

/** iOS has no picker dialog of its own, only the inline views that this one wraps. */
const DatePickerDialog = ({ mode, title, initialDate, onSelect, onClose }) => {
  const { t, i18n } = useTranslation('common');
  const theme = useTheme();
  const styles = useStyles();
  const [date, setDate] = useState(initialDate);
  const [isConfirmed, setIsConfirmed] = useState(false);

  // `onSelect` may open a dialog, which iOS presents only after it has dismissed this one.
  const reportDate = () => {
    onClose();
    onSelect(date);
  };

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      visible={!isConfirmed}
      onDismiss={isConfirmed ? reportDate : undefined}
    >
      <View style={styles.scrim}>
        <View style={styles.card}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {/* The calendar is taller than a phone in landscape. */}
          <ScrollView style={styles.picker} alwaysBounceVertical={false}>
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={date}
              locale={i18n.language}
              themeVariant={theme.mode}
              accentColor={theme.colors.primary}
              onValueChange={(event, selectedDate) => setDate(selectedDate)}
            />
          </ScrollView>
          <View style={styles.actions}>
            <Button
              title={t('cancel')}
              color={theme.colors.primary}
              onPress={onClose}
            />
            <Button
              title={t('done')}
              color={theme.colors.primary}
              onPress={() => setIsConfirmed(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing, typography }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  card: {
    maxWidth: 360,
    maxHeight: '90%',
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  title: { ...typography.header, color: colors.text },
  picker: { flexGrow: 0 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.lg,
  },
}));

export default DatePickerDialog;
