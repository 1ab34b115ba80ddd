import type { ReactElement } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';

import type { FleetMember } from '@/api';
import {
  EmptyCard,
  IconDisc,
  PanelSlice,
  QueryList,
  Row,
  SectionTitle,
  SkeletonRows,
} from '@/components';
import { useTranslation } from '@/locales';

import { MemberRow } from './MemberRow';
import type { ConsoleNavigation } from '../common/filters';
import { useFleetMembers } from '../common/fleetLists';
import type { FleetProps } from '../common/FleetScope';
import { NoMatches } from '../common/NoMatches';

interface PeopleListProps extends FleetProps, ConsoleNavigation {
  search: string;
  onInvite: () => void;
}

export function PeopleList({
  fleet,
  search,
  onInvite,
  ...navigation
}: PeopleListProps): ReactElement {
  const { t } = useTranslation();
  const list = useFleetMembers({ fleetId: fleet.id, search });

  function renderOwner(isLast: boolean): ReactElement {
    return (
      <>
        <SectionTitle title={t('fleet.people.managers')} isFirst />
        <PanelSlice isFirst isLast={isLast}>
          <Row
            accessible
            emphasis="medium"
            leading={<IconDisc icon="shield-account-outline" size={40} />}
            label={fleet.ownerName}
            description={t('fleet.role.owner')}
            badge={fleet.role === 'owner' ? t('fleet.people.you') : undefined}
          />
        </PanelSlice>
      </>
    );
  }

  function renderMember({ item: member, index }: ListRenderItemInfo<FleetMember>): ReactElement {
    const isManager = member.role === 'manager';
    // The owner has no membership, and heads the managers.
    const followsOwner = index === 0 && !search;
    const startsSection = followsOwner ? !isManager : member.role !== list.data[index - 1]?.role;
    return (
      <View>
        {followsOwner && renderOwner(!isManager)}
        {startsSection && (
          <SectionTitle
            title={t(isManager ? 'fleet.people.managers' : 'fleet.people.drivers')}
            isFirst={index === 0 && !followsOwner}
          />
        )}
        <PanelSlice isFirst={startsSection} isLast={member.role !== list.data[index + 1]?.role}>
          <MemberRow fleet={fleet} member={member} {...navigation} />
        </PanelSlice>
      </View>
    );
  }

  return (
    <QueryList
      {...list}
      fab
      renderItem={renderMember}
      skeleton={<SkeletonRows count={7} leadingSize={40} />}
      empty={
        search ? (
          <NoMatches />
        ) : (
          <EmptyCard
            icon="steering"
            colour="blue"
            title={t('fleet.people.empty.title')}
            message={t('fleet.people.empty.message')}
            action={{ label: t('recipients.invite'), onPress: onInvite }}
          />
        )
      }
    />
  );
}
