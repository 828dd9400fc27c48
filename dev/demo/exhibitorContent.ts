import type { ExhibitorRow } from '../backend/exhibitorCsv';

/** Made-up names; each becomes one exhibitor. */
export const NAME_STEMS = `
  Alder Valley, Amberfield, Arrowleaf, Ashgrove, Aspen Hollow, Basalt Ridge, Bayberry, Beacon Point,
  Bellwether, Birchmont, Blue Heron, Bramblewood, Brightwater, Camas Prairie, Canyon Rim, Cedar Ridge,
  Chinook Bend, Clearbrook, Cloverdale Heights, Copper Butte, Cottonwood Flats, Crane Meadow, Crescent Bay, Deerhaven,
  Dogwood Park, Driftwood Cove, Dunmore, Eagle Crest, Eastlake, Elk Hollow, Elmstead, Emberton,
  Fairhollow, Falcon Ridge, Fernhill, Fieldstone, Foxglove, Garnet Hills, Glacier View, Goldfinch,
  Granite Pass, Greenbriar, Halcyon, Harborlight, Hawthorn Glen, Hazel Creek, High Prairie, Huckleberry Hill,
  Indigo Lake, Ironwood, Ivy Bridge, Jasper Canyon, Juniper Flats, Kestrel Point, Kingfisher, Lantern Hill,
  Larkspur, Laurelwood, Linden Park, Lone Fir, Los Álamos Verdes, Lupine Valley, Madrona Bay, Maple Hollow,
  Marigold, Meadowlark, Millrace, Mossy Rock, Nettle Creek, Nighthawk, North Fork, Nueva Visión,
  Oakhaven, Obsidian Falls, Orchard Bench, Osprey Landing, Painted Hills, Pelican Shore, Pinecrest, Ponderosa,
  Quail Run, Quarry Lake, Rainshadow, Red Alder, Ridgeline, Riverbend, Rosewood, Sagebrush,
  Salmonberry, Sandpiper, Silver Fir, Skylark, Snowberry, Spruce Harbor, St. Brendan, Stonebridge,
  Summit Trail, Sunstone, Tamarack, Thimbleberry, Three Rivers Bend, Tidewater, Timberline, Trillium,
  Twin Buttes, Umber Hills, Upland Meadows, Valley Oak, Vesper Lake, Vine Maple, Warbler Woods, Westhaven,
  Wheatland, Whitebark, Wildrye, Willow Springs, Windermere Point, Wrenfield, Yarrow, Zephyr Cove`
  .split(',')
  .map(stem => stem.trim());

export const LOCATIONS = [
  { city: 'Portland', state: 'OR', region: 'Portland Metro' },
  { city: 'Beaverton', state: 'OR', region: 'Portland Metro' },
  { city: 'Vancouver', state: 'WA', region: 'Portland Metro' },
  { city: 'Salem', state: 'OR', region: 'Willamette Valley' },
  { city: 'Eugene', state: 'OR', region: 'Willamette Valley' },
  { city: 'Corvallis', state: 'OR', region: 'Willamette Valley' },
  { city: 'Bend', state: 'OR', region: 'Central Oregon' },
  { city: 'Redmond', state: 'OR', region: 'Central Oregon' },
  { city: 'Astoria', state: 'OR', region: 'Oregon Coast' },
  { city: 'Newport', state: 'OR', region: 'Oregon Coast' },
  { city: 'Tacoma', state: 'WA', region: 'Puget Sound' },
  { city: 'Olympia', state: 'WA', region: 'Puget Sound' },
  { city: 'Everett', state: 'WA', region: 'Puget Sound' },
  { city: 'Spokane', state: 'WA', region: 'Inland Northwest' },
  { city: "Coeur d'Alene", state: 'ID', region: 'Inland Northwest' },
  { city: 'Boise', state: 'ID', region: 'Treasure Valley' },
  { city: 'Redding', state: 'CA', region: 'Northern California' },
];

export const YOUNGER_GRADE_SUBJECTS = [
  'Elementary education',
  'Reading',
  'Special education',
  'ESL',
  'Music',
  'Art',
  'Physical education',
  'Counseling',
];

export const OLDER_GRADE_SUBJECTS = [
  'Math',
  'Science',
  'English',
  'Social studies',
  'Special education',
  'Spanish',
  'ESL',
  'Computer science',
  'Career and technical',
  'Music',
];

export const INCENTIVES = [
  '$3,000 signing bonus',
  '$5,000 special education stipend',
  'Bilingual stipend',
  'Relocation assistance',
  'Tuition reimbursement',
  'Paid mentoring year',
  'Staff housing',
  'Four-day week',
  'On-site child care',
];

interface OrganizationKind {
  type: ExhibitorRow['type'];
  nameSuffix: string;
  gradeLevels: string[];
  maxOpenPositions: number;
  introductions: string[];
}

const DISTRICT = {
  type: 'district',
  gradeLevels: ['Elementary', 'Middle', 'High school'],
  maxOpenPositions: 60,
  introductions: [
    'Nineteen neighborhood schools in and around {city}.',
    'A growing district that opens two new schools in {city} next fall.',
    'We serve 7,400 students in {city}, who speak 41 languages at home.',
    'A small district outside {city} where the superintendent still teaches a class.',
    'Our {city} schools raised their graduation rate by eleven points in five years.',
    'Farm, forest and city families share our twelve campuses near {city}.',
  ],
} satisfies Partial<OrganizationKind>;

export const ORGANIZATION_KINDS: OrganizationKind[] = [
  { ...DISTRICT, nameSuffix: 'School District' },
  {
    type: 'charter',
    nameSuffix: 'Charter Academy',
    gradeLevels: ['Middle', 'High school'],
    maxOpenPositions: 9,
    introductions: [
      'A project-based school in {city} where every term ends with a public exhibition.',
      'Students spend one day a week in internships across {city}.',
      'A teacher-led STEM charter, founded by six {city} educators.',
    ],
  },
  {
    type: 'public',
    nameSuffix: 'High School',
    gradeLevels: ['High school'],
    maxOpenPositions: 8,
    introductions: [
      'A comprehensive high school of 1,300 students in {city}.',
      'Home to the largest dual-credit program in {city}.',
      'Our new {city} campus has a health sciences wing and a working greenhouse.',
    ],
  },
  { ...DISTRICT, nameSuffix: 'Unified' },
  {
    type: 'private',
    nameSuffix: 'Preparatory',
    gradeLevels: ['Middle', 'High school'],
    maxOpenPositions: 5,
    introductions: [
      'An independent day school in {city} with seminars of fourteen.',
      'A college-preparatory school on forty wooded acres near {city}.',
    ],
  },
  {
    type: 'public',
    nameSuffix: 'Elementary',
    gradeLevels: ['Early childhood', 'Elementary'],
    maxOpenPositions: 6,
    introductions: [
      'A Spanish-English dual language school in the heart of {city}.',
      'A community school in {city} with a family center and a garden classroom.',
      'Three hundred young readers, one therapy dog and the best library in {city}.',
    ],
  },
  { ...DISTRICT, nameSuffix: 'Public Schools' },
  {
    type: 'private',
    nameSuffix: 'Montessori',
    gradeLevels: ['Early childhood', 'Elementary'],
    maxOpenPositions: 4,
    introductions: [
      'Mixed-age classrooms in {city}, each with two lead teachers.',
      'Children at our {city} school spend every morning outdoors, rain or shine.',
    ],
  },
  {
    type: 'other',
    nameSuffix: 'Education Service Center',
    gradeLevels: ['Early childhood', 'Elementary', 'Middle', 'High school'],
    maxOpenPositions: 20,
    introductions: [
      'We place specialists in the rural districts around {city}.',
      'A regional agency in {city} that runs early intervention and hospital classrooms.',
    ],
  },
];

export const SUPPORT_SENTENCES = [
  'Every new teacher gets a mentor and two years of coaching.',
  'Teams plan together for ninety minutes each Wednesday.',
  'First-year teachers carry a lighter load and no extra duties.',
  'We pay for added endorsements and National Board certification.',
  'Classes average 22 students, with an aide in every inclusion room.',
  'Nine of ten teachers hired in the last five years are still with us.',
  'A paid two-week summer institute prepares you before students arrive.',
  'Instructional coaches co-teach with you and never evaluate you.',
  'Teachers choose their curriculum and manage a classroom budget of $800.',
  'We use restorative practices and have a counselor for every 200 students.',
  'Half of our principals began here as student teachers.',
];

export const CLOSING_SENTENCES = [
  'We interview at the fair and can offer contracts the same day.',
  'Bring a résumé and a lesson that you are proud of.',
  'Candidates who finish their license by August are welcome.',
  'Stop by to meet two teachers who joined us last year.',
  'Out-of-state licenses are welcome; we help with the transfer.',
  'Ask us about coaching and club stipends.',
  'We especially hope to meet bilingual candidates.',
];
