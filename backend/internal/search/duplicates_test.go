package search_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func listDuplicateNames(client testserver.Client, parameters url.Values) []string {
	var names []string
	for _, item := range testserver.Decode[api.SearchResults](client.Get("/search/duplicates?" + parameters.Encode())).Items {
		names = append(names, item.Name)
	}
	return names
}

func TestDuplicatesAreOtherSpellingsAtTheSameUniversity(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	for _, name := range []string{"Yousef Darwish", "يوسف درويش", "Yousef Haddad", "Lina Darwish"} {
		server.CreateProfessor(university, name)
	}
	server.CreateProfessor(server.CreateUniversity(), "Youssef Darwich")

	names := listDuplicateNames(server.NewGuest(), url.Values{"type": {"professor"}, "name": {"Dr. Yusuf Darwish"}, "universityId": {university.ID}})

	assert.ElementsMatch(t, []string{"Yousef Darwish", "يوسف درويش"}, names)
}

func TestADuplicateThatMatchesBothNamesIsListedOnce(t *testing.T) {
	server := testserver.New(t)
	server.CreateProfessor(server.CreateUniversity(), "Lina Haddad", func(professor *model.Professor) { professor.NameAr = "لينا حداد" })

	names := listDuplicateNames(server.NewGuest(), url.Values{"type": {"professor"}, "name": {"Lina Haddad"}, "nameAr": {"لينا حداد"}})

	assert.Equal(t, []string{"Lina Haddad"}, names)
}

func TestOnlyAnEqualCodeMakesADuplicateCourse(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	server.CreateCourse(university, "PHYS 102", withTitle("Mechanics"))
	server.CreateCourse(university, "PHYS 1021", withTitle("Optics"))

	names := listDuplicateNames(server.NewGuest(), url.Values{"type": {"course"}, "name": {"General Physics"}, "code": {"phys102"}})

	assert.Equal(t, []string{"Mechanics"}, names)
}

func TestDuplicatesOmitTheSuggestionsOfOthers(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	server.CreateProfessor(university, "Lina Haddad", suggestedBy(server.NewStudent(university)))

	assert.Empty(t, listDuplicateNames(server.NewStudent(university), url.Values{"type": {"professor"}, "name": {"Lina Haddad"}}))
}

func TestAUniversityThatLacksAWordIsNotADuplicate(t *testing.T) {
	server := testserver.New(t)
	server.CreateUniversity(func(university *model.University) { university.Name = "Palm University" })
	server.CreateUniversity(func(university *model.University) { university.Name = "University of Palm Coast" })

	names := listDuplicateNames(server.NewGuest(), url.Values{"type": {"university"}, "name": {"Palm Coast University"}})

	assert.Equal(t, []string{"University of Palm Coast"}, names)
}
