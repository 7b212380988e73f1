import { MIN_OPENING_DISCOUNT_PCT, TARGET_DISCOUNT_PCT } from '../../utils/offer/buyerOffer';
import type { MethodParagraph } from '../MethodRow';

const LIMITS: MethodParagraph = {
  heading: 'What we assume',
  text: "These are our own rules of thumb, built on asking prices rather than sales. They come before tax and fees, and don't know this vehicle's condition or history.",
};

export const BUYER_METHOD: MethodParagraph[] = [
  {
    heading: 'Target',
    text: `The estimated value, or ${TARGET_DISCOUNT_PCT}% under the asking price if that is lower. We use dealer retail for a dealer and the private-sale value for an owner.`,
  },
  {
    heading: 'Opening offer',
    text: `Halfway from the target to the bottom of the likely range, and at least ${MIN_OPENING_DISCOUNT_PCT}% under the target.`,
  },
  {
    heading: 'Walk-away price',
    text: 'The most we would still call a fair price, and never more than the asking price. Take the cost of any repairs off all three prices.',
  },
  LIMITS,
];

export const SELLER_METHOD: MethodParagraph[] = [
  {
    heading: 'List price',
    text: 'The top of the fair range for a private sale, which leaves room to bargain. It is never over dealer retail.',
  },
  {
    heading: 'What to expect',
    text: 'The private-sale value: halfway between trade-in and dealer retail.',
  },
  {
    heading: 'Break-even',
    text: "The trade-in value plus the sales tax that a trade-in saves on your next vehicle. If you aren't buying one, there is no tax to save.",
  },
  LIMITS,
];
