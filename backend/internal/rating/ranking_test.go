package rating_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func getRanking(campus testserver.Campus, path string) api.UniversityEntryPage {
	return testserver.Decode[api.UniversityEntryPage](campus.NewGuest().Get("/universities/" + campus.University.ID + path))
}

func listIDs(entries []api.EntrySummary) []string {
	ids := []string{}
	for _, entry := range entries {
		ids = append(ids, entry.ID)
	}
	return ids
}

func TestThirtyGoodReviewsOutrankOnePerfectReview(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	established := campus.CreateProfessor(campus.University, "Omar Nassar")
	campus.AddReviews(established, slices.Concat(slices.Repeat([]int{5}, 21), slices.Repeat([]int{4}, 9))...)
	campus.AddReviews(campus.Professor, 5)

	items := getRanking(campus, "/professors?sort=top").Items

	assert.Equal(t, []*float64{new(4.7), new(5.0)}, []*float64{items[0].Score, items[1].Score})
}

func TestEachSortOrdersTheProfessors(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	best, easiest, unrated := campus.Professor, campus.CreateProfessor(campus.University, "Omar Nassar"), campus.CreateProfessor(campus.University, "Ali Hassan")
	campus.AddReviews(best, 5)
	for range 2 {
		campus.AddReview(2, JSON{"targetId": easiest.ID, "scores": JSON{"quality": 2, "difficulty": 1}})
	}

	for sort, expected := range map[string][]string{
		"top":           {best.ID, easiest.ID, unrated.ID},
		"most_reviewed": {easiest.ID, best.ID, unrated.ID},
		"easiest":       {easiest.ID, best.ID, unrated.ID},
		"name":          {unrated.ID, best.ID, easiest.ID},
	} {
		assert.Equal(t, expected, listIDs(getRanking(campus, "/professors?sort="+sort).Items), sort)
	}
}

func TestTheEasiestOrderHasTheMeanDifficulty(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	for _, difficulty := range []int{1, 2} {
		campus.AddReview(4, JSON{"scores": JSON{"quality": 4, "difficulty": difficulty}})
	}

	assert.Equal(t, new(1.5), getRanking(campus, "/professors?sort=easiest").Items[0].AvgDifficulty)
}

func TestPagingReturnsEachTiedProfessorOnce(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	expected := []string{campus.Professor.ID}
	for range 24 {
		professor := campus.CreateProfessor(campus.University, "Ali Hassan")
		campus.AddReviews(professor, 4, 4)
		expected = append(expected, professor.ID)
	}

	for _, sort := range []string{"top", "most_reviewed", "easiest", "name"} {
		first := getRanking(campus, "/professors?sort="+sort)
		second := getRanking(campus, "/professors?sort="+sort+"&page="+*first.NextPage)
		assert.ElementsMatch(t, expected, listIDs(slices.Concat(first.Items, second.Items)), sort)
	}
}

func TestDepartmentFilterKeepsThatDepartment(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	lawyer := campus.CreateProfessor(campus.University, "Ali Hassan", func(professor *model.Professor) { professor.Department = "Law" })

	page := getRanking(campus, "/professors?department=Law")

	assert.Equal(t, []string{lawyer.ID}, listIDs(page.Items))
	assert.Equal(t, &[]string{"Law", "Mathematics"}, page.Departments)
}

func TestCourseDepartmentIsTheLettersOfItsCode(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	campus.CreateCourse(campus.University, "phys-102L")

	assert.Equal(t, &[]string{"MATH", "PHYS"}, getRanking(campus, "/courses").Departments)
}

func TestRankingOmitsPendingEntries(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	campus.CreateProfessor(campus.University, "Ali Hassan", func(professor *model.Professor) { professor.Status = api.EntryStatusPending })

	assert.Equal(t, []string{campus.Professor.ID}, listIDs(getRanking(campus, "/professors").Items))
}
