package gpa

import (
	"github.com/shopspring/decimal"

	"zameel/api"
)

const (
	maxCreditDecimals = 2
	maxGpaDecimals    = 3
)

// isValid checks what the contract cannot express: the fields that each type needs, and the decimals.
func isValid(operation api.GpaOperation) bool {
	hasTerm := operation.TermID != nil
	hasCourse := hasTerm && operation.CourseID != nil
	course, settings := operation.Course, operation.Settings
	if course != nil && course.Credits != nil && countDecimals(*course.Credits) > maxCreditDecimals {
		return false
	}
	switch operation.Type {
	case api.GpaOperationTypeAddTerm, api.GpaOperationTypeRenameTerm:
		return hasTerm && operation.TermName != nil
	case api.GpaOperationTypeMoveTerm:
		return hasTerm && operation.BeforeTermID != nil && *operation.BeforeTermID != *operation.TermID
	case api.GpaOperationTypeDeleteTerm, api.GpaOperationTypeRestoreTerm:
		return hasTerm
	case api.GpaOperationTypeAddCourse:
		return hasCourse && course != nil && course.Credits != nil && course.Grade != nil
	case api.GpaOperationTypeUpdateCourse:
		return hasCourse && course != nil
	case api.GpaOperationTypeDeleteCourse, api.GpaOperationTypeRestoreCourse:
		return hasCourse
	case api.GpaOperationTypeUpdateSettings:
		return settings != nil && isValidFigure(settings.Starting) && isValidFigure(settings.Target)
	}
	return false
}

func isValidFigure(figure *api.GpaFigure) bool {
	if figure == nil {
		return true
	}
	maxGpa := 4.0
	if figure.Scale == api.GpaScaleLetter5 || figure.Scale == api.GpaScaleSaudi5 {
		maxGpa = 5
	}
	return figure.Gpa <= maxGpa && countDecimals(figure.Gpa) <= maxGpaDecimals && countDecimals(figure.Credits) <= maxCreditDecimals
}

func countDecimals(value float64) int32 {
	return -decimal.NewFromFloat(value).Exponent()
}
