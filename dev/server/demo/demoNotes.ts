import {
  buildAmountFact,
  buildArea,
  buildBudget,
  buildFact,
  buildPreference,
  buildTask,
  buildTiming,
  type DemoNote,
} from './demoItems';

/** Oldest first. */
export const DEMO_NOTES: DemoNote[] = [
  {
    clientName: 'Priya Raman',
    ageDays: 38,
    text: 'Met Priya Raman at the Alder St open house. Budget is 950k, looking in Rockridge. Needs 3 bedrooms and a home office.',
    facts: [
      buildBudget('950k', 'Budget is 950k'),
      buildArea('Rockridge'),
      buildPreference('Bedrooms', '3 bedrooms'),
      buildPreference('Workspace', 'Home office'),
    ],
    tasks: [],
  },
  {
    clientName: 'Helen Whitaker',
    ageDays: 31,
    text: 'Helen Whitaker is selling the house in Montclair after 30 years. Hoping to list at 1.65 million, not before spring. She takes phone calls only, never reads texts.',
    facts: [
      buildArea('Montclair'),
      buildAmountFact(
        'other',
        'List price',
        '1.65 million',
        'list at 1.65 million',
      ),
      buildTiming('Not before spring', 'not before spring'),
      buildPreference('Contact', 'Phone calls only'),
    ],
    tasks: [],
  },
  {
    clientName: 'Marcus Bell',
    ageDays: 24,
    text: 'Marcus Bell can go to 720k. Likes San Leandro, wants a fenced yard for his two greyhounds. His lease ends in August.',
    facts: [
      buildBudget('720k', 'can go to 720k'),
      buildArea('San Leandro'),
      buildPreference('Yard', 'Fenced yard'),
      buildFact('other', 'Pets', 'Two greyhounds', 'two greyhounds'),
      buildTiming('Lease ends in August', 'lease ends in August'),
    ],
    tasks: [],
  },
  {
    clientName: 'Sofía Herrera',
    ageDays: 17,
    text: 'Sofía Herrera wants to rent first, $3,400 a month, near Lake Merritt, top floor only. Ask her about parking at some point.',
    facts: [
      buildBudget('$3,400 a month', 'rent first, $3,400 a month'),
      buildArea('Lake Merritt'),
      buildPreference('Floor', 'Top floor only'),
    ],
    tasks: [buildTask('Ask Sofía about parking', 'Ask her about parking')],
  },
  {
    clientName: 'Victor Osei',
    ageDays: 13,
    text: 'Coffee with Victor Osei. Investor, all cash, 1.1 million for a duplex or triplex in Fruitvale. Introduce him to a property manager.',
    facts: [
      buildBudget('1.1 million', '1.1 million'),
      buildArea('Fruitvale'),
      buildPreference('Home type', 'Duplex or triplex'),
      buildFact('other', 'Financing', 'All cash', 'all cash'),
    ],
    tasks: [
      buildTask(
        'Introduce Victor to a property manager',
        'Introduce him to a property manager',
      ),
    ],
  },
  {
    clientName: 'Grace Nakamura',
    ageDays: 9,
    text: 'Grace Nakamura is downsizing, no rush. 800k, single story, Alameda so she can walk to her daughter. Check in with her in 3 weeks at 10am.',
    facts: [
      buildBudget('800k', '800k'),
      buildArea('Alameda'),
      buildTiming('No rush', 'no rush'),
      buildPreference('Layout', 'Single story'),
    ],
    tasks: [
      buildTask(
        'Check in with Grace',
        'Check in with her',
        'in 3 weeks at 10am',
      ),
    ],
  },
  {
    clientName: 'Theo Lindqvist',
    ageDays: 4,
    text: 'Theo Lindqvist is a first-time buyer with 560k for a condo in Emeryville. Send him three lender names in 3 days at 2pm.',
    facts: [
      buildBudget('560k', '560k'),
      buildArea('Emeryville'),
      buildPreference('Home type', 'Condo'),
    ],
    tasks: [
      buildTask(
        'Send Theo three lender names',
        'Send him three lender names',
        'in 3 days at 2pm',
      ),
    ],
  },
  {
    clientName: 'Nadia Haddad',
    ageDays: 3,
    text: 'Nadia Haddad is relocating from Chicago and has to close within 90 days. Budget 1.8 million, Piedmont, 4 bedrooms. Video tour with her in 5 days at 12pm.',
    facts: [
      buildBudget('1.8 million', 'Budget 1.8 million'),
      buildArea('Piedmont'),
      buildTiming('Close within 90 days', 'close within 90 days'),
      buildPreference('Bedrooms', '4 bedrooms'),
    ],
    tasks: [
      buildTask(
        'Video tour with Nadia',
        'Video tour with her',
        'in 5 days at 12pm',
      ),
    ],
  },
  {
    clientName: 'Helen Whitaker',
    ageDays: 2,
    text: 'Went through the comps with Helen Whitaker and she agreed to list at 1.55 million. Meet the stager there in 3 days at 11am.',
    facts: [
      buildAmountFact(
        'other',
        'List price',
        '1.55 million',
        'list at 1.55 million',
      ),
    ],
    tasks: [
      buildTask(
        "Meet the stager at Helen's",
        'Meet the stager there',
        'in 3 days at 11am',
      ),
    ],
  },
  {
    clientName: 'Owen Gallagher',
    ageDays: 2,
    text: 'Owen Gallagher is a contractor and wants a fixer-upper with a detached garage. 640k, El Cerrito or Richmond.',
    facts: [
      buildBudget('640k', '640k'),
      buildArea('El Cerrito or Richmond'),
      buildPreference('Condition', 'Fixer-upper'),
      buildPreference('Parking', 'Detached garage'),
    ],
    tasks: [],
  },
  {
    clientName: 'Marcus Bell',
    ageDays: 1,
    text: 'Marcus Bell got a counter on Dutton Ave. We have to answer it by tomorrow at 11:59pm.',
    facts: [],
    tasks: [
      buildTask(
        'Answer the Dutton Ave counter',
        'answer it by',
        'tomorrow at 11:59pm',
      ),
    ],
  },
  {
    clientName: 'Camille Fontaine',
    ageDays: 1,
    text: 'Camille Fontaine loved the bungalow in Berkeley and is pre-approved for 1.25 million. Go over the disclosures with her tomorrow at 6:30pm.',
    facts: [
      buildArea('Berkeley'),
      buildAmountFact(
        'other',
        'Pre-approval',
        '1.25 million',
        'pre-approved for 1.25 million',
      ),
    ],
    tasks: [
      buildTask(
        'Go over the disclosures with Camille',
        'Go over the disclosures with her',
        'tomorrow at 6:30pm',
      ),
    ],
  },
  {
    clientName: 'Priya Raman',
    ageDays: 1,
    text: "Priya Raman got the promotion, so her budget is now 1.05 million. She's open to Rockridge or Temescal. Call her tomorrow at 4pm.",
    facts: [
      buildBudget('1.05 million', 'budget is now 1.05 million'),
      buildArea('Rockridge or Temescal'),
    ],
    tasks: [buildTask('Call Priya', 'Call her', 'tomorrow at 4pm')],
  },
];
