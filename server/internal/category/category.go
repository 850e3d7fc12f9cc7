// Package category lists the 22 categories, each of which has its own rating.
package category

import "witmark/server/api"

// All lists the categories in the order of the contract's enum. Callers must not modify it.
var All = []api.Category{
	api.CategoryLifeSciences,
	api.CategoryPhysicalSciences,
	api.CategoryMedicineAndHealth,
	api.CategoryMathematics,
	api.CategoryTechnology,
	api.CategoryEngineering,
	api.CategoryHistory,
	api.CategoryGeography,
	api.CategoryLawAndGovernment,
	api.CategoryBusinessAndEconomics,
	api.CategoryPsychologyAndSocialSciences,
	api.CategoryPhilosophyAndReligion,
	api.CategoryLanguageAndLinguistics,
	api.CategoryLiterature,
	api.CategoryArts,
	api.CategoryFilmAndTv,
	api.CategoryMusic,
	api.CategoryGaming,
	api.CategorySports,
	api.CategoryFoodAndDrink,
	api.CategoryLifestyleAndCulture,
	api.CategoryGeneralKnowledge,
}
