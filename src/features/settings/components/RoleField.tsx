import { useController, type Control } from 'react-hook-form';

import { Column, FieldFrame, Icon, Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius, spacing } from '../../../theme';
import { INVITED_ROLES, type InvitationValues } from '../services/forms';

export function RoleField({ control }: { control: Control<InvitationValues> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'role' });
  return (
    <FieldFrame label={t('settings.invitations.role')}>
      {INVITED_ROLES.map((role) => {
        const isSelected = role === field.value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(role)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            />
            <Column fills gap="xs">
              <Text variant="bodyStrong">{t(`common.roles.${role}`)}</Text>
              <Text variant="label" color="textSecondary">
                {t(`settings.roles.${role}`)}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
