package httpapi

import (
	"context"

	"zameel/api"
	"zameel/internal/rating"
)

func (server *Server) GetUniversity(ctx context.Context, request GetUniversityRequestObject) (GetUniversityResponseObject, error) {
	university, err := server.ratings.GetUniversity(ctx, getViewer(ctx), request.ID)
	return GetUniversity200JSONResponse(university), err
}

func (server *Server) GetProfessor(ctx context.Context, request GetProfessorRequestObject) (GetProfessorResponseObject, error) {
	professor, err := server.ratings.GetProfessor(ctx, getViewer(ctx), request.ID)
	return GetProfessor200JSONResponse(professor), err
}

func (server *Server) GetCourse(ctx context.Context, request GetCourseRequestObject) (GetCourseResponseObject, error) {
	course, err := server.ratings.GetCourse(ctx, getViewer(ctx), request.ID)
	return GetCourse200JSONResponse(course), err
}

func (server *Server) ListUniversityProfessors(ctx context.Context, request ListUniversityProfessorsRequestObject) (ListUniversityProfessorsResponseObject, error) {
	page, err := server.ratings.ListRanking(ctx, getViewer(ctx), request.ID, api.EntryTypeProfessor, request.Params)
	return ListUniversityProfessors200JSONResponse(page), err
}

func (server *Server) ListUniversityCourses(ctx context.Context, request ListUniversityCoursesRequestObject) (ListUniversityCoursesResponseObject, error) {
	page, err := server.ratings.ListRanking(ctx, getViewer(ctx), request.ID, api.EntryTypeCourse, rating.RankingParams(request.Params))
	return ListUniversityCourses200JSONResponse(page), err
}

func (server *Server) ListSavedEntries(ctx context.Context, _ ListSavedEntriesRequestObject) (ListSavedEntriesResponseObject, error) {
	page, err := server.ratings.ListSaved(ctx, getViewer(ctx))
	return ListSavedEntries200JSONResponse(page), err
}

func (server *Server) SaveEntry(ctx context.Context, request SaveEntryRequestObject) (SaveEntryResponseObject, error) {
	return SaveEntry204Response{}, server.ratings.Save(ctx, getViewer(ctx), request.Body.TargetType, request.ID)
}

func (server *Server) UnsaveEntry(ctx context.Context, request UnsaveEntryRequestObject) (UnsaveEntryResponseObject, error) {
	return UnsaveEntry204Response{}, server.ratings.Unsave(ctx, getViewer(ctx), request.ID)
}
