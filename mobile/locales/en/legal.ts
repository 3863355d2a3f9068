export const legal = {
  terms: {
    title: 'Terms',
    sections: {
      service: {
        title: 'What Tandian does',
        text: 'Tandian lists local merchants and takes payments, bookings and queue numbers for them. The merchant provides the goods or service, and is responsible for its prices, descriptions and quality.',
      },
      account: {
        title: 'Your account',
        text: 'You sign in with a code sent to your phone, so keep that code to yourself. Anyone who has a voucher’s code can use the voucher. Purchase limits, votes and draws count once for each phone number.',
      },
      orders: {
        title: 'Orders and refunds',
        text: 'An order is held for 15 minutes while you pay. You can refund an unused deal voucher at any time, and it’s refunded by itself when it expires. Tickets and rooms are refundable until the time shown before you pay. Takeout that the merchant rejects, or doesn’t accept in 10 minutes, is refunded. Money always goes back the way you paid.',
      },
      rewards: {
        title: 'Red packets and points',
        text: 'A red packet takes money off one order that reaches its minimum. Points set your level at one merchant. Neither can be withdrawn or transferred.',
      },
      content: {
        title: 'What you post',
        text: 'Your reviews, photos and videos stay yours, and you let us show them in Tandian until you delete them. Post only your own experience. We may remove content that breaks the rating rules and suspend the account; vouchers that you’ve paid for still work.',
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    sections: {
      stored: {
        title: 'What we store',
        text: 'Your phone number, nickname, photo, city and language, and what you do here: reviews, videos, saved places, orders, bookings, queue numbers, votes and memberships. We also store addresses, guest and patient names, plates and business licences if you enter them. We remove location data from photos and videos.',
      },
      location: {
        title: 'Your location',
        text: 'If you allow it, your position is sent with a request to sort places by distance. Our server doesn’t store it. Your phone keeps the last one so that lists work offline.',
      },
      shared: {
        title: 'Who sees it',
        text: 'A merchant sees what it needs to serve you, and loses sight of a takeout address and phone number when the order ends. Our SMS provider gets your phone number, the payment provider gets the order’s title and amount, and the violation service gets the plate and engine number that you look up. Crash reports may go to Bugsnag, which sees your IP address but nothing from your account. The app has no advertising or tracking code.',
      },
      suggestions: {
        title: 'Suggestions',
        text: '“For you” uses the places that you’ve viewed, saved, booked, bought from or rated well. Hospital visits are never used. You can switch it off under Me.',
      },
      choices: {
        title: 'Export and deletion',
        text: 'Under Me you can export your data or delete your account. After deletion we keep orders without your details, and a one-way fingerprint of your phone number so that signing up again resets no limit or suspension.',
      },
    },
  },
  ratings: {
    title: 'Rating rules',
    sections: {
      rating: {
        title: 'How a rating is worked out',
        text: 'A rating is the mean of the published reviews, to one decimal. Sorting by rating also weighs the number of reviews, so one five-star review doesn’t outrank hundreds of good ones. No payment changes a rating or a search position.',
      },
      verified: {
        title: 'Verified reviews',
        text: 'A review is verified when its author has completed an order there through Tandian, paid at least ¥5 and wasn’t refunded. We show the mean of these beside the overall rating.',
      },
      posting: {
        title: 'Who can post',
        text: 'You can post one review of a place every 30 days, under your nickname or anonymously, and edit or delete it. Staff can’t review their own place or remove a review. They get one public reply.',
      },
      moderation: {
        title: 'Moderation',
        text: 'We read every review before it appears. We reject advertising, abuse, off-topic text, other people’s personal information and experiences that aren’t real. Being critical is never a reason. You see why a review was rejected, and can edit it and send it again.',
      },
    },
  },
};
