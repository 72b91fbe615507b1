package rating

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"zameel/api"
)

var (
	gradeLetters = []string{"A", "B", "C", "D", "F"}
	seasons      = []string{"winter", "spring", "summer", "fall"}
)

// facetRow is one row of facet_stats.
type facetRow struct {
	Facet string  `json:"facet"`
	Value string  `json:"value"`
	Count int     `json:"count"`
	Mean  float64 `json:"mean"`
}

type facetList []facetRow

// findRow returns the zero row for a value that no review has.
func (facets facetList) findRow(facet, value string) facetRow {
	for _, row := range facets {
		if row.Facet == facet && row.Value == value {
			return row
		}
	}
	return facetRow{}
}

// getMean returns the average of the named score, or nil with no reviews.
func (facets facetList) getMean(scoreName string) *float64 {
	if row := facets.findRow("dimension", scoreName); row.Count > 0 {
		return &row.Mean
	}
	return nil
}

func (facets facetList) countStars() api.StarCounts {
	counts := make(api.StarCounts, 5)
	for index := range counts {
		counts[index] = facets.findRow("star", strconv.Itoa(index+1)).Count
	}
	return counts
}

// listGrades is empty until the facet counts a batch of five grades; see the table review_grades.
func (facets facetList) listGrades() []api.GradeCount {
	grades := []api.GradeCount{}
	if slices.ContainsFunc(facets, func(row facetRow) bool { return row.Facet == "grade" }) {
		for _, letter := range gradeLetters {
			grades = append(grades, api.GradeCount{Letter: letter, Count: facets.findRow("grade", letter).Count})
		}
	}
	return grades
}

func (facets facetList) listTags() []api.TagCount {
	tags := []api.TagCount{}
	for _, row := range facets {
		if row.Facet == "tag" {
			tags = append(tags, api.TagCount{Tag: api.ReviewTag(row.Value), Count: row.Count})
		}
	}
	slices.SortFunc(tags, func(left, right api.TagCount) int {
		return cmp.Or(cmp.Compare(right.Count, left.Count), cmp.Compare(left.Tag, right.Tag))
	})
	return tags
}

func (facets facetList) listTerms() []api.TermRating {
	terms := []api.TermRating{}
	for _, row := range facets {
		if row.Facet == "term" {
			terms = append(terms, api.TermRating{Term: row.Value, AvgQuality: row.Mean, ReviewCount: row.Count})
		}
	}
	slices.SortFunc(terms, func(left, right api.TermRating) int {
		leftYear, leftSeason, _ := strings.Cut(left.Term, "-")
		rightYear, rightSeason, _ := strings.Cut(right.Term, "-")
		return cmp.Or(cmp.Compare(leftYear, rightYear), slices.Index(seasons, leftSeason)-slices.Index(seasons, rightSeason))
	})
	return terms
}
