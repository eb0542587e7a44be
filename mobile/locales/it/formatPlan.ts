export const formatPlan = {
  oneTable: 'Girone unico da {{count}}',
  equalGroups: '{{count}} gironi da {{size}}',
  unequalGroups: '{{count}} gironi da {{smallestSize}} o {{size}}',
  twoLegs: 'andata e ritorno',
  knockout: 'Eliminazione diretta a {{count}} squadre',
  advancing: '{{advancing}} per girone alla fase finale',
  withBestSeconds_one: 'passano le prime e la migliore seconda',
  withBestSeconds_other: 'passano le prime e le {{count}} migliori seconde',
  withBestThirds_one: 'passano le prime {{advancing}} e la migliore terza',
  withBestThirds_other: 'passano le prime {{advancing}} e le {{count}} migliori terze',
  withBestOthers_one: 'passano le prime {{advancing}} e una ripescata',
  withBestOthers_other: 'passano le prime {{advancing}} e {{count}} ripescate',
  byes_one: '1 squadra salta un turno',
  byes_other: '{{count}} squadre saltano un turno',
  thirdPlace: 'finale per il terzo posto',
  matches_one: '1 partita',
  matches_other: '{{count, number}} partite',
};

export const formatPlanErrors = {
  FORMAT_TOO_FEW_TEAMS: 'Per il sorteggio servono almeno 2 squadre.',
  FORMAT_GROUP_SETTINGS_MISSING: 'Indica le squadre per girone e quante passano.',
  FORMAT_GROUP_TOO_SMALL: 'Una squadra resterebbe sola nel girone. Scegli gironi più grandi.',
  FORMAT_TOO_MANY_ADVANCE: 'Passerebbero più squadre di quante ne ha il girone più piccolo.',
  FORMAT_TOO_FEW_QUALIFIERS: 'Alla fase finale servono almeno 2 squadre. Fanne passare di più.',
  FORMAT_TOO_MANY_NEXT_PLACED: 'Nei gironi non ci sono così tante squadre da ripescare.',
  FORMAT_THIRD_PLACE_IMPOSSIBLE: 'Per la finale per il terzo posto servono almeno 4 squadre nel tabellone.',
};
