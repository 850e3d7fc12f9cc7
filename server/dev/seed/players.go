package seed

import "witmark/server/api"

// Login is a test account that the preview offers.
type Login struct {
	Email string `json:"email"`
	// DisplayName is empty for an account that has not chosen one.
	DisplayName string `json:"displayName"`
	Description string `json:"description"`
}

// Logins lists the accounts of GET /dev/logins.
var Logins = []Login{newPlayer.Login, regularPlayer.Login, limitPlayer.Login, memberPlayer.Login}

// profile describes how a simulated player plays.
type profile struct {
	Login
	isMember bool
	// skill is the player's mean true rating; each category differs from it.
	skill float64
	// historyDays is the number of days before today on which the player started.
	historyDays    int
	missedDaysAgo  []int
	newCardsPerDay int
	answersReviews bool
	playsToday     bool
	// studiedCategory gets one card a day, and its skill rose studyDays ago.
	studiedCategory api.Category
}

const (
	studyDays = 30
	// unplayedCategory stays unrated for everyone, so that the screens' unrated states can be seen.
	unplayedCategory = api.CategoryGaming
)

var (
	newPlayer = profile{
		Login: Login{Email: "new@example.com", Description: "New player without a display name"},
	}
	regularPlayer = profile{
		Login: Login{
			Email:       "regular@example.com",
			DisplayName: "maya_k",
			Description: "Two months of history, a streak and reviews due; has studied Medicine for a month",
		},
		skill: 1350, historyDays: 60, missedDaysAgo: []int{13, 34, 35, 48}, newCardsPerDay: 4, answersReviews: true,
		studiedCategory: api.CategoryMedicineAndHealth,
	}
	limitPlayer = profile{
		Login: Login{Email: "limit@example.com", DisplayName: "leo_at_ten", Description: "At today's limit, with no review due"},
		skill: 1300, historyDays: 4, newCardsPerDay: 10, answersReviews: true, playsToday: true,
	}
	memberPlayer = profile{
		Login:    Login{Email: "member@example.com", DisplayName: "noor", Description: "Member without a daily limit"},
		isMember: true, skill: 1500, historyDays: 9, newCardsPerDay: 12, answersReviews: true,
	}
)

// profiles lists every seeded account. Those after the test logins fill the leaderboards.
var profiles = []profile{
	newPlayer, regularPlayer, limitPlayer, memberPlayer,
	newRival("ingrid", 1900, 16, true),
	newRival("tomasz", 1700, 12, true),
	newRival("priya", 1600, 10, false),
	newRival("kwame", 1500, 10, false),
	newRival("yuki", 1400, 10, true),
	newRival("mateo", 1300, 8, false),
	newRival("aisha", 1200, 8, false),
	newRival("finn", 1100, 6, false),
	newRival("chen", 1000, 6, false),
	newRival("olga", 900, 2, false),
}

func newRival(displayName string, skill float64, newCardsPerDay int, isMember bool) profile {
	return profile{
		Login:    Login{Email: displayName + "@example.com", DisplayName: displayName},
		isMember: isMember, skill: skill, historyDays: 11, newCardsPerDay: newCardsPerDay, answersReviews: isMember,
	}
}
