export { Button } from './buttons/Button';
export { Chip, ChipRow } from './buttons/Chip';
export { Fab } from './buttons/Fab';
export { IconButton } from './buttons/IconButton';
export { ScalePressable } from './buttons/ScalePressable';
export { SegmentedControl } from './buttons/SegmentedControl';
export { EmptyCard, LockedFeature } from './cards/EmptyCard';
export { GradientCard } from './cards/GradientCard';
export { Illustration } from './cards/Illustration';
export { Badge, type BadgeTone } from './feedback/Badge';
export { Banner } from './feedback/Banner';
export { haptics } from './feedback/haptics';
export { type QueryResult, QueryState } from './feedback/QueryState';
export {
  Skeleton,
  SkeletonCard,
  SkeletonGroup,
  SkeletonRows,
  SkeletonTile,
} from './feedback/Skeleton';
export { StatusMessage } from './feedback/StatusMessage';
export { showResultToast, showToast } from './feedback/toast';
export { useOptimisticData } from './feedback/useOptimisticData';
export { PickerField, SelectField, SwitchField } from './inputs/ChoiceFields';
export { createTextSchema } from './inputs/createTextSchema';
export { SearchField } from './inputs/SearchField';
export { PasswordField, TextField } from './inputs/TextField';
export { type RequestFormOptions, useRequestForm } from './inputs/useRequestForm';
export { navigateBack } from './layout/Header';
export { ListScreen, QueryList } from './layout/ListScreen';
export { Screen } from './layout/Screen';
export { ScreenFrame, useContentPadding } from './layout/ScreenFrame';
export { useBackHandler } from './layout/useBackHandler';
export { useIsShortWindow } from './layout/useIsShortWindow';
export { type PagedList, usePagedList } from './layout/usePagedList';
export { useRefreshControl } from './layout/useRefreshControl';
export { ActionSheet } from './overlays/ActionSheet';
export { ConfirmDialog } from './overlays/ConfirmDialog';
export { OverlayProvider } from './overlays/OverlayProvider';
export {
  MAX_UNSEARCHED_COUNT,
  type PagedPickerProps,
  PagedPickerSheet,
} from './overlays/PagedPickerSheet';
export { PickerSheet } from './overlays/PickerSheet';
export { Sheet } from './overlays/Sheet';
export { TextSheet } from './overlays/TextSheet';
export { useDiscardGuard } from './overlays/useDiscardGuard';
export { LockedRow } from './panels/LockedRow';
export { Panel, PanelRow, PanelSlice } from './panels/Panel';
export { LinkRow, Row, type RowProps, TimelineRow, ValueRow } from './panels/Row';
export { Section, SectionTitle } from './panels/Section';
export { CheckRow, SwitchRow } from './panels/SelectionRows';
export { Icon, type IconName } from './primitives/Icon';
export { CategoryIcon, IconDisc } from './primitives/IconDisc';
export { Decoration, FixedArea, useHasLargeText } from './primitives/largeText';
export { Logo } from './primitives/Logo';
export { QrTile } from './primitives/QrTile';
export { Text } from './primitives/Text';
