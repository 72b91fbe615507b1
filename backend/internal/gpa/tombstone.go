package gpa

import (
	"slices"

	"zameel/api"
)

// retainedTombstoneCount is the number of deleted terms in a record, and of deleted courses in a term, that can be restored.
const retainedTombstoneCount = 10

// compactTerms drops the oldest tombstones and renumbers the terms.
func (record *mergedRecord) compactTerms() {
	record.Terms = dropOldTombstones(record.Terms, getTermDeletion)
	for index := range record.Terms {
		term := &record.Terms[index]
		term.Order, term.Courses = index, dropOldTombstones(term.Courses, getCourseDeletion)
	}
}

func getTermDeletion(term api.GpaTerm) *int       { return term.DeletedRevision }
func getCourseDeletion(course api.GpaCourse) *int { return course.DeletedRevision }

func listDeletions[Item any](items []Item, getDeletion func(Item) *int) []int {
	var revisions []int
	for _, item := range items {
		if revision := getDeletion(item); revision != nil {
			revisions = append(revisions, *revision)
		}
	}
	return revisions
}

func countLive[Item any](items []Item, getDeletion func(Item) *int) int {
	return len(items) - len(listDeletions(items, getDeletion))
}

func dropOldTombstones[Item any](items []Item, getDeletion func(Item) *int) []Item {
	revisions := listDeletions(items, getDeletion)
	if len(revisions) <= retainedTombstoneCount {
		return items
	}
	slices.Sort(revisions)
	oldestRetained := revisions[len(revisions)-retainedTombstoneCount]
	return slices.DeleteFunc(items, func(item Item) bool {
		revision := getDeletion(item)
		return revision != nil && *revision < oldestRetained
	})
}
