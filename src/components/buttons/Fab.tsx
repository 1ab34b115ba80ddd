import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/locales';
import { motion, radii, shadows, sizes, spacing, useTheme } from '@/theme';

import { ScalePressable } from './ScalePressable';
import { Overlay } from '../overlays/Overlay';
import { Icon, type IconName } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';
import { FixedArea } from '../primitives/largeText';
import { Text } from '../primitives/Text';

export interface FabAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface FabButtonProps {
  label: string;
  isExpanded?: boolean;
  onPress: () => void;
}

function FabButton({ label, isExpanded, onPress }: FabButtonProps): ReactElement {
  const { colors } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isExpanded ? '45deg' : '0deg', { duration: motion.fabDuration }) },
    ],
  }));
  return (
    <ScalePressable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.text }]}
    >
      <Animated.View style={rotationStyle}>
        <Icon name="plus" size={26} color="inverse" />
      </Animated.View>
    </ScalePressable>
  );
}

function FabActionButton({ icon, label, onPress }: FabAction): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalePressable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors.surface }]}
    >
      <FixedArea>
        <Text variant="bodyMedium" style={styles.actionLabel}>
          {label}
        </Text>
      </FixedArea>
      <IconDisc icon={icon} />
    </ScalePressable>
  );
}

/** With `actions` it opens a labelled menu over a scrim; with `onPress` it acts at once. */
type FabProps = { label: string } & ({ actions: FabAction[] } | { onPress: () => void });

export function Fab({ label, ...props }: FabProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const anchorStyle = [styles.anchor, { bottom: insets.bottom + spacing.lg }];
  const closeMenu = (): void => setIsOpen(false);

  if ('onPress' in props) {
    return (
      <View style={anchorStyle}>
        <FabButton label={label} onPress={props.onPress} />
      </View>
    );
  }
  return (
    <View style={anchorStyle}>
      <FabButton label={label} isExpanded={isOpen} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Overlay onClose={closeMenu}>
          <View style={anchorStyle}>
            {props.actions.map((action, index, actions) => (
              <Animated.View
                key={action.label}
                entering={FadeInDown.duration(motion.fabDuration).delay(
                  (actions.length - 1 - index) * motion.fabStagger,
                )}
              >
                <FabActionButton
                  {...action}
                  onPress={() => {
                    closeMenu();
                    action.onPress();
                  }}
                />
              </Animated.View>
            ))}
            <FabButton label={t('common.close')} isExpanded onPress={closeMenu} />
          </View>
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  button: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 6,
    paddingLeft: 20,
    borderRadius: sizes.fab / 2,
    boxShadow: shadows.floating,
  },
  actionLabel: { flexShrink: 1 },
});
