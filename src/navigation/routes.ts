import { CommonActions, type NavigationState, type ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { getItem } from '../domain/arrays';
import type { FinishedGame, GameSetup } from '../domain/game';
import type { VariationId } from '../domain/variation';

// A finished game is immutable, so screens receive it whole instead of reading it again.
export type RootStackParamList = {
  Home: undefined;
  NewGame: { setup: GameSetup } | undefined;
  ScoreSheet: undefined;
  Results: { game: FinishedGame };
  RulesList: undefined;
  RulesDetail: { variationId: VariationId };
  PastGames: undefined;
  PastGame: { game: FinishedGame };
  Settings: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

type TopRoute = { name: 'ScoreSheet' } | { name: 'Results'; params: RootStackParamList['Results'] };

/** Returns the action that resets the stack to the mounted Home screen plus `route`. */
export function createResetAction(route: TopRoute) {
  return (state: NavigationState<ParamListBase>) => {
    const { key, name } = getItem(state.routes, 0);
    return CommonActions.reset({ index: 1, routes: [{ key, name }, route] });
  };
}
