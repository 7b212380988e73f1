import type { MethodParagraph } from '../MethodRow';

export const PAYMENT_METHOD: MethodParagraph[] = [
  {
    heading: 'Amount financed',
    text: 'The price less your trade-in, plus tax on that difference and your fees, less your down payment.',
  },
  {
    heading: 'Tax',
    text: "We start from the state's rate on a dealer sale. If your county or city also taxes vehicles, add its rate. Where the state limits the trade-in credit or caps the tax, you see both payments and choose which to use.",
  },
  {
    heading: 'APR and term',
    text: 'The starting figures are our assumptions, not an offer. Your rate depends on your credit and the lender.',
  },
];

export const INSURANCE_METHOD: MethodParagraph[] = [
  {
    heading: 'State averages',
    text: "We start from the average premiums that the National Association of Insurance Commissioners reports, raised by the government's price index for car insurance.",
  },
  {
    heading: 'This vehicle',
    text: 'The part that covers the vehicle itself falls with age and is higher for luxury models and EVs. Those adjustments, and the step from Standard to Full, are our assumptions.',
  },
  {
    heading: "What we don't know",
    text: 'Your age, driving record and address can move a real quote far from the average.',
  },
];

export const MAINTENANCE_METHOD: MethodParagraph[] = [
  {
    heading: 'The schedule',
    text: 'Intervals and prices are our assumptions for this kind of powertrain at an independent shop. We assume that earlier services were done on time. Some engines also need a timing belt, which is not included.',
  },
  {
    heading: 'The make',
    text: "Costs are scaled by how this make compares with others in RepairPal's yearly averages.",
  },
  {
    heading: 'Repairs',
    text: 'Yearly totals add an assumed allowance for unscheduled repairs. It starts at 36,000 miles and grows with the odometer.',
  },
];

export const WARRANTY_METHOD: MethodParagraph[] = [
  {
    heading: 'The terms',
    text: "These are the make's usual US terms for the model year. Each ends at its time or mileage limit, whichever comes first. The overall status leaves out corrosion coverage.",
  },
  {
    heading: 'The start date',
    text: "Coverage starts at the first sale. We use your date, then a dealer's. Otherwise we assume January of the model year, or today for a new vehicle.",
  },
  {
    heading: 'Confirm it',
    text: 'A salvage title can void coverage. Certified programs, extended plans and some states add to it. A dealer can check by VIN.',
  },
];

export const TOTAL_COST_METHOD: MethodParagraph[] = [
  {
    heading: 'What is counted',
    text: "Depreciation, insurance, fuel, maintenance and loan interest over five years, at today's prices. Sales tax, fees, registration and parking are not included.",
  },
  {
    heading: 'Depreciation',
    text: "We start from the price, or from our market estimate if that is lower and you have entered the mileage. Each year takes off the typical loss for this age and type of vehicle, from iSeeCars' study and past listings. The rate for older EVs is our assumption, and collector cars follow none of these.",
  },
  {
    heading: 'Fuel',
    text: "Your miles at the EPA combined rating and the Energy Information Administration's price for your region. The extra cost of midgrade and premium is our assumption. Electricity is at the home rate; public charging costs more.",
  },
  {
    heading: 'The rest',
    text: 'Insurance, maintenance and interest follow what you set on their tabs.',
  },
];
