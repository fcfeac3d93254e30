/**
 * One loader per subchapter, in display order. Unlike `import`, `require` evaluates a file only
 * when it is called.
 */
export const QUESTION_FILES = {
  'borders-and-neighbours': () =>
    require('../../../assets/questions/geography/borders-and-neighbours.json'),
  cantons: () => require('../../../assets/questions/geography/cantons.json'),
  cities: () => require('../../../assets/questions/geography/cities.json'),
  'economy-and-energy': () =>
    require('../../../assets/questions/geography/economy-and-energy.json'),
  'lakes-and-rivers': () => require('../../../assets/questions/geography/lakes-and-rivers.json'),
  landmarks: () => require('../../../assets/questions/geography/landmarks.json'),
  landscapes: () => require('../../../assets/questions/geography/landscapes.json'),
  'language-regions': () => require('../../../assets/questions/geography/language-regions.json'),
  'mountains-and-passes': () =>
    require('../../../assets/questions/geography/mountains-and-passes.json'),
  'nature-and-climate': () =>
    require('../../../assets/questions/geography/nature-and-climate.json'),
  transport: () => require('../../../assets/questions/geography/transport.json'),
  'early-history': () => require('../../../assets/questions/history/early-history.json'),
  'old-confederacy': () => require('../../../assets/questions/history/old-confederacy.json'),
  reformation: () => require('../../../assets/questions/history/reformation.json'),
  'revolution-and-restoration': () =>
    require('../../../assets/questions/history/revolution-and-restoration.json'),
  'federal-state': () => require('../../../assets/questions/history/federal-state.json'),
  industrialisation: () => require('../../../assets/questions/history/industrialisation.json'),
  'world-wars': () => require('../../../assets/questions/history/world-wars.json'),
  'post-war': () => require('../../../assets/questions/history/post-war.json'),
  'rights-and-welfare': () => require('../../../assets/questions/history/rights-and-welfare.json'),
  'people-and-symbols': () => require('../../../assets/questions/history/people-and-symbols.json'),
  'citizenship-and-duties': () =>
    require('../../../assets/questions/politics/citizenship-and-duties.json'),
  constitution: () => require('../../../assets/questions/politics/constitution.json'),
  courts: () => require('../../../assets/questions/politics/courts.json'),
  'elections-and-parties': () =>
    require('../../../assets/questions/politics/elections-and-parties.json'),
  'federal-council': () => require('../../../assets/questions/politics/federal-council.json'),
  federalism: () => require('../../../assets/questions/politics/federalism.json'),
  'foreign-policy-and-security': () =>
    require('../../../assets/questions/politics/foreign-policy-and-security.json'),
  'fundamental-rights': () => require('../../../assets/questions/politics/fundamental-rights.json'),
  lawmaking: () => require('../../../assets/questions/politics/lawmaking.json'),
  parliament: () => require('../../../assets/questions/politics/parliament.json'),
  'popular-rights': () => require('../../../assets/questions/politics/popular-rights.json'),
  'culture-and-sport': () => require('../../../assets/questions/society/culture-and-sport.json'),
  customs: () => require('../../../assets/questions/society/customs.json'),
  education: () => require('../../../assets/questions/society/education.json'),
  'everyday-life': () => require('../../../assets/questions/society/everyday-life.json'),
  family: () => require('../../../assets/questions/society/family.json'),
  'health-insurance': () => require('../../../assets/questions/society/health-insurance.json'),
  housing: () => require('../../../assets/questions/society/housing.json'),
  'languages-and-religion': () =>
    require('../../../assets/questions/society/languages-and-religion.json'),
  'social-insurance': () => require('../../../assets/questions/society/social-insurance.json'),
  'taxes-and-money': () => require('../../../assets/questions/society/taxes-and-money.json'),
  work: () => require('../../../assets/questions/society/work.json'),
};
