export const sports = {
  five_a_side: 'Five-a-side',
  seven_a_side: 'Seven-a-side',
  football: 'Football',
  basketball: 'Basketball',
  volleyball: 'Volleyball',
  beach_volleyball: 'Beach volleyball',
  handball: 'Handball',
};

export const levels = {
  number: 'Level {{level}}',
  label: 'Level',
  level1: 'Beginner',
  level2: 'Casual',
  level3: 'Regular',
  level4: 'Strong',
  level5: 'Competitive',
};
