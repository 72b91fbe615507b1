package gpa

import (
	"slices"

	"zameel/api"
	"zameel/internal/model"
)

// The limits of the contract's GpaLimits schema.
const (
	maxTermCount   = 60
	maxCourseCount = 30
)

// mergedRecord is a record while operations are applied to it. Its methods return nil or the reason for a rejection.
type mergedRecord struct {
	api.GpaRecord
	revision int
}

func (record *mergedRecord) applyOperation(operation api.GpaOperation) *api.GpaRejectionCode {
	record.revision++
	if !isValid(operation) {
		return new(api.GpaRejectionCodeInvalidOperation)
	}
	if operation.Type == api.GpaOperationTypeUpdateSettings {
		record.updateSettings(*operation.Settings)
		return nil
	}
	termIndex := record.findTermIndex(*operation.TermID)
	if operation.Type == api.GpaOperationTypeAddTerm {
		return record.addTerm(termIndex, operation)
	}
	if termIndex >= 0 && operation.Type == api.GpaOperationTypeRestoreTerm {
		return record.restoreTerm(&record.Terms[termIndex])
	}
	if termIndex >= 0 && record.Terms[termIndex].DeletedRevision == nil {
		return record.changeTerm(termIndex, operation)
	}
	if operation.Type == api.GpaOperationTypeDeleteTerm || operation.Type == api.GpaOperationTypeDeleteCourse {
		return nil
	}
	return new(api.GpaRejectionCodeTermDeleted)
}

func (record *mergedRecord) updateSettings(change api.GpaSettingsChange) {
	model.SetIfPresent(&record.Scale, change.Scale)
	record.Starting = mergeFigure(record.Starting, change.Starting)
	record.Target = mergeFigure(record.Target, change.Target)
}

func mergeFigure(current, change *api.GpaFigure) *api.GpaFigure {
	if change == nil {
		return current
	}
	if change.Credits == 0 {
		return nil
	}
	return change
}

func (record *mergedRecord) addTerm(existingIndex int, operation api.GpaOperation) *api.GpaRejectionCode {
	if existingIndex >= 0 {
		return nil
	}
	if countLive(record.Terms, getTermDeletion) >= maxTermCount {
		return new(api.GpaRejectionCodeTooManyTerms)
	}
	record.Terms = append(record.Terms, api.GpaTerm{ID: *operation.TermID, Name: *operation.TermName, Courses: []api.GpaCourse{}})
	return nil
}

func (record *mergedRecord) restoreTerm(term *api.GpaTerm) *api.GpaRejectionCode {
	if term.DeletedRevision != nil && countLive(record.Terms, getTermDeletion) >= maxTermCount {
		return new(api.GpaRejectionCodeTooManyTerms)
	}
	term.DeletedRevision = nil
	return nil
}

func (record *mergedRecord) changeTerm(termIndex int, operation api.GpaOperation) *api.GpaRejectionCode {
	term := &record.Terms[termIndex]
	switch operation.Type {
	case api.GpaOperationTypeRenameTerm:
		term.Name = *operation.TermName
	case api.GpaOperationTypeDeleteTerm:
		term.DeletedRevision = new(record.revision)
	case api.GpaOperationTypeMoveTerm:
		if record.findTermIndex(*operation.BeforeTermID) < 0 {
			return new(api.GpaRejectionCodeTermDeleted)
		}
		moved := *term
		record.Terms = slices.Delete(record.Terms, termIndex, termIndex+1)
		record.Terms = slices.Insert(record.Terms, record.findTermIndex(*operation.BeforeTermID), moved)
	case api.GpaOperationTypeAddCourse:
		return record.addCourse(term, operation)
	default:
		return record.changeCourse(term, operation)
	}
	return nil
}

func (record *mergedRecord) addCourse(term *api.GpaTerm, operation api.GpaOperation) *api.GpaRejectionCode {
	// Retakes refer to a course by ID alone, so the ID is unique across terms.
	if slices.ContainsFunc(record.Terms, func(other api.GpaTerm) bool { return findCourse(other, *operation.CourseID) != nil }) {
		return nil
	}
	if countLive(term.Courses, getCourseDeletion) >= maxCourseCount {
		return new(api.GpaRejectionCodeTooManyCourses)
	}
	course := api.GpaCourse{ID: *operation.CourseID, Included: true}
	setCourseFields(&course, *operation.Course)
	term.Courses = append(term.Courses, course)
	return nil
}

func (record *mergedRecord) changeCourse(term *api.GpaTerm, operation api.GpaOperation) *api.GpaRejectionCode {
	course := findCourse(*term, *operation.CourseID)
	isLive := course != nil && course.DeletedRevision == nil
	switch {
	case operation.Type == api.GpaOperationTypeDeleteCourse:
		if isLive {
			course.DeletedRevision = new(record.revision)
		}
	case operation.Type == api.GpaOperationTypeRestoreCourse && course != nil:
		if !isLive && countLive(term.Courses, getCourseDeletion) >= maxCourseCount {
			return new(api.GpaRejectionCodeTooManyCourses)
		}
		course.DeletedRevision = nil
	case isLive:
		setCourseFields(course, *operation.Course)
	default:
		return new(api.GpaRejectionCodeCourseDeleted)
	}
	return nil
}

func setCourseFields(course *api.GpaCourse, change api.GpaCourseChange) {
	model.SetIfPresent(&course.Name, change.Name)
	model.SetIfPresent(&course.Credits, change.Credits)
	model.SetIfPresent(&course.Grade, change.Grade)
	model.SetIfPresent(&course.Included, change.Included)
	model.SetIfPresent(&course.ReplacesID, change.ReplacesID)
}

func (record *mergedRecord) findTermIndex(termID string) int {
	return slices.IndexFunc(record.Terms, func(term api.GpaTerm) bool { return term.ID == termID })
}

func findCourse(term api.GpaTerm, courseID string) *api.GpaCourse {
	index := slices.IndexFunc(term.Courses, func(course api.GpaCourse) bool { return course.ID == courseID })
	if index < 0 {
		return nil
	}
	return &term.Courses[index]
}
