import type { ServiceCategory } from '@hearthcut/core/schemas/services';

const FIVE_STAR_TEXTS: Record<ServiceCategory, string[]> = {
  womens: [
    'Really listened, took off exactly what I asked for and showed me how to dry it myself. Three people at work have asked who did it.',
    'I had my hair done while the baby napped upstairs. I’m never going back to a salon.',
    'The first person in years to understand my hair. It still looks good on day four.',
    'Booked the night before a wedding in a panic. It lasted through the rain and the dancing.',
    'Calm, quick and so tidy that you’d never know anyone had been.',
    'Talked me out of a fringe, and was right.',
    'Fitted between two video calls, and I looked far better on the second.',
    'Lovely company and a beautiful finish. I’ve already booked the next one.',
    'I showed a blurry screenshot and somehow got exactly that.',
    'So much shine and bounce. Worth every penny.',
    'My flat is tiny and it was no trouble at all. Everything came out of one case.',
    'Gentle, careful and never tried to sell me a product.',
    'Consistently brilliant. My sister books now too.',
    '',
  ],
  colour: [
    'Rescued my box-dye disaster. Soft, even and just the shade I hoped for.',
    'It looks as if I’ve had a month in the sun. Not a drop on the bathroom floor, either.',
    'Waiting for colour to develop is much nicer on your own sofa. Gorgeous result.',
    'Honest about what one session could do, and then did better than that.',
    'A perfect match at the roots, and my hair feels healthier than before.',
    'Rich, glossy and natural. I keep catching myself in shop windows.',
  ],
  mens: [
    'The cleanest blend I’ve had, and no Saturday queue.',
    'Turned up early, brought everything and was done inside my lunch break.',
    'Knew what to do with a double crown. It’s growing out really well.',
    'Sharp cut, good chat and not a hair left on the floor.',
    'Remembered exactly how I had it last time. Top class.',
  ],
  beard: [
    'Found a jawline I didn’t know I had.',
    'Crisp edges, no irritation and good tips for keeping it neat.',
    'Took real care to get both sides even. Very relaxing too.',
    'Kept the length and lost the scruff, just as I asked.',
  ],
  kids: [
    'My four-year-old usually screams the place down. This time he asked when the next one is.',
    'Endlessly patient with a very wriggly toddler, and the fringe is dead straight.',
    'Being at home with her own toys made all the difference. Thank you!',
    'Done in one episode of cartoons, and smart for school photos.',
    'Explained every step to my son first, which is exactly what he needs.',
  ],
};

const LOWER_RATING_TEXTS: Record<number, string[]> = {
  4: [
    'Very happy with the result. Ten minutes late, but messaged to let me know.',
    'Friendly and skilled. It took a little longer than the time shown.',
    'Good value and very convenient. I’d book again.',
    'Not quite what I pictured at first, but it has grown on me.',
  ],
  3: ['A decent job, though it felt a bit rushed towards the end.'],
  2: ['Very late, and didn’t seem to have the right kit.'],
};

export function listReviewTexts(rating: number, category: ServiceCategory): string[] {
  return LOWER_RATING_TEXTS[rating] ?? FIVE_STAR_TEXTS[category];
}
