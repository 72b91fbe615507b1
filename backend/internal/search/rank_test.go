package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/internal/model"
	"zameel/test/testserver"
)

// overCandidateLimit is more namesakes than one search ranks.
const overCandidateLimit = 700

func TestAnExactMatchIsAboveTheOwnUniversity(t *testing.T) {
	server := testserver.New(t)
	home := server.CreateUniversity()
	server.CreateProfessor(home, "Lina Haddadin")
	server.CreateProfessor(server.CreateUniversity(inJordan), "Lina Haddad")

	assert.Equal(t, []string{"Lina Haddad", "Lina Haddadin"}, searchNames(server.NewStudent(home), "lina haddad"))
}

func TestOwnUniversityIsAboveOwnCountryAboveReviewCount(t *testing.T) {
	server := testserver.New(t)
	home, abroad := server.CreateUniversity(), server.CreateUniversity(inJordan)
	server.CreateProfessor(abroad, "Lina Awad")
	addReview(server, abroad, server.CreateProfessor(abroad, "Lina Badr Saleh"))
	server.CreateProfessor(server.CreateUniversity(), "Lina Darwish")
	server.CreateProfessor(home, "لينا زيدان")

	assert.Equal(t, []string{"لينا زيدان", "Lina Darwish", "Lina Badr Saleh", "Lina Awad"}, searchNames(server.NewStudent(home), "lina"))
}

func TestTheOrderHoldsAmongMoreMatchesThanTheCandidateLimit(t *testing.T) {
	server := testserver.New(t)
	home, abroad := server.CreateUniversity(), server.CreateUniversity(inJordan)
	createNamesakes(t, server, abroad, "Mohamed Saleh", overCandidateLimit)
	addReview(server, abroad, server.CreateProfessor(abroad, "Mohamed Reviewed"))
	server.CreateProfessor(server.CreateUniversity(), "Mohamed Zaki")
	server.CreateProfessor(home, "محمد زيدان")

	assert.Equal(t, []string{"محمد زيدان", "Mohamed Zaki", "Mohamed Reviewed"}, searchNames(server.NewStudent(home), "mohamed")[:3])
}

func TestAMisspeltNameIsFoundAmongLongerNamesWithTheSameWords(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	createNamesakes(t, server, university, "Ahmed Hassan Saleh", overCandidateLimit)
	server.CreateProfessor(university, "Ahmed Hassan")

	assert.Equal(t, "Ahmed Hassan", searchNames(server.NewGuest(), "ahmed hsasan")[0])
}

func TestAPageOfSimilarNamesAtHomeDoesNotHideOneAbroad(t *testing.T) {
	server := testserver.New(t)
	createNamesakes(t, server, server.CreateUniversity(), "Khaled Saleh Nasser", 21)
	abroad := server.CreateProfessor(server.CreateUniversity(inJordan), "Khaled Saleh Nassar")
	student := server.NewStudent(server.CreateUniversity())

	secondPage := "page=" + *searchPage(student, "khalid nassar").NextPage

	assert.Contains(t, searchIDs(student, "khalid nassar", secondPage), abroad.ID)
}

func TestASharedAcronymFindsTheUniversityWithAnArabicNameFirst(t *testing.T) {
	server := testserver.New(t)
	for name, nameAr := range map[string]string{"Kelp Shore University": "", "Khor Salwa University": "جامعة خور سلوى"} {
		server.CreateUniversity(func(university *model.University) {
			university.Name, university.NameAr, university.Aliases = name, nameAr, model.StringArray{"KSU"}
		})
	}

	assert.Equal(t, []string{"Khor Salwa University", "Kelp Shore University"}, searchNames(server.NewGuest(), "ksu"))
}

func TestPagesHoldEachNamesakeOnce(t *testing.T) {
	server := testserver.New(t)
	expectedIDs := createNamesakes(t, server, server.CreateUniversity(), "Ali Hassan", 45)

	var ids []string
	for page := new(""); page != nil; {
		results := searchPage(server.NewGuest(), "ali hassan", "page="+*page)
		for _, item := range results.Items {
			ids = append(ids, item.ID)
		}
		page = results.NextPage
	}

	assert.ElementsMatch(t, expectedIDs, ids)
}

func TestEachFilterNarrowsTheResults(t *testing.T) {
	server := testserver.New(t)
	saudi, jordanian := server.CreateUniversity(), server.CreateUniversity(inJordan)
	professor := server.CreateProfessor(saudi, "Maya Palmer")
	course := server.CreateCourse(jordanian, "AGR 101", withTitle("Palm Cultivation"))
	guest := server.NewGuest()

	assert.Equal(t, []string{professor.ID}, searchIDs(guest, "palm", "type=professor"))
	assert.Equal(t, []string{course.ID}, searchIDs(guest, "palm", "type=course"))
	assert.ElementsMatch(t, []string{jordanian.ID, course.ID}, searchIDs(guest, "palm", "country=jo"))
	assert.ElementsMatch(t, []string{saudi.ID, professor.ID}, searchIDs(guest, "palm", "universityId="+saudi.ID))
}

func TestAUniversityOutsideTheCountryFilterHasNoResults(t *testing.T) {
	server := testserver.New(t)
	saudi := server.CreateUniversity()
	server.CreateProfessor(saudi, "Maya Palmer")

	assert.Empty(t, searchIDs(server.NewGuest(), "palmer", "universityId="+saudi.ID, "country=JO"))
}

func TestAnotherCountryAsFilterExcludesTheOwnUniversity(t *testing.T) {
	server := testserver.New(t)
	saudi, jordanian := server.CreateUniversity(), server.CreateUniversity(inJordan)
	server.CreateProfessor(saudi, "Maya Haddad")
	expected := server.CreateProfessor(jordanian, "Lina Haddad")

	assert.Equal(t, []string{expected.ID}, searchIDs(server.NewStudent(saudi), "haddad", "country=JO"))
}

func TestEmptyFiltersAreIgnored(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()

	assert.Equal(t, []string{university.ID}, searchIDs(server.NewGuest(), "palm", "type=", "country=", "universityId=", "page="))
}

func TestAnEmptyQueryListsTheFilteredEntriesByReviewCount(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	server.CreateProfessor(university, "Amal Awad")
	addReview(server, university, server.CreateProfessor(university, "Ziad Zaki"))
	server.CreateProfessor(server.CreateUniversity(), "Badr Saleh")

	assert.Equal(t, []string{"Ziad Zaki", "Amal Awad"}, searchNames(server.NewGuest(), "", "type=professor", "universityId="+university.ID))
}
