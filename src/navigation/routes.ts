import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import type { AccountRoutes } from './groups/account';
import type { AiRoutes } from './groups/ai';
import type { BillingRoutes } from './groups/billing';
import type { ChannelRoutes } from './groups/channels';
import type { DecisionRoutes } from './groups/decisions';
import type { ItemRoutes } from './groups/items';
import type { MonthRoutes } from './groups/months';

export type CostingSection = 'items' | 'materials' | 'channels' | 'fixedCosts';
export type DecisionSection = 'suggestions' | 'demand' | 'radar' | 'buyingList';

export type TabRoutes = {
  Home: undefined;
  Costing: { section?: CostingSection } | undefined;
  Decisions: { section?: DecisionSection } | undefined;
  Months: { monthId?: string } | undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  BusinessEditor: undefined;
} & ItemRoutes &
  ChannelRoutes &
  MonthRoutes &
  DecisionRoutes &
  AccountRoutes &
  BillingRoutes &
  AiRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

export const Stack = createNativeStackNavigator<RootRoutes>();
