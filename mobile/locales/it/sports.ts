export const sports = {
  five_a_side: 'Calcio a 5',
  seven_a_side: 'Calcio a 7',
  football: 'Calcio',
  basketball: 'Basket',
  volleyball: 'Pallavolo',
  beach_volleyball: 'Beach volley',
  handball: 'Pallamano',
};

export const levels = {
  number: 'Livello\u00A0{{level}}',
  label: 'Livello',
  level1: 'Principiante',
  level2: 'Occasionale',
  level3: 'Abituale',
  level4: 'Esperto',
  level5: 'Agonista',
};
