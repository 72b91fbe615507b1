package gpa_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

func newStudent(t *testing.T) (*testserver.Server, testserver.Client) {
	server := testserver.New(t)
	return server, server.NewStudent(server.CreateUniversity())
}

// newOperation copies the term and course IDs of subject, which is an earlier operation or nil.
func newOperation(operationType string, subject, fields JSON) JSON {
	operation := JSON{"id": uuid.NewString(), "type": operationType}
	for _, key := range []string{"termId", "courseId"} {
		if id, isPresent := subject[key]; isPresent {
			operation[key] = id
		}
	}
	maps.Copy(operation, fields)
	return operation
}

func addTerm(name string) JSON {
	return newOperation("add_term", nil, JSON{"termId": uuid.NewString(), "termName": name})
}

func addCourse(term JSON, name string) JSON {
	return newOperation("add_course", term, JSON{"courseId": uuid.NewString(), "course": JSON{"name": name, "credits": 3, "grade": "B"}})
}

func updateCourse(course, change JSON) JSON {
	return newOperation("update_course", course, JSON{"course": change})
}

func updateSettings(change JSON) JSON {
	return newOperation("update_settings", nil, JSON{"settings": change})
}

func sendBatch(client testserver.Client, operations ...JSON) api.GpaBatchResult {
	return testserver.Decode[api.GpaBatchResult](client.Put("/gpa/terms", JSON{"operations": operations}))
}

func getRecord(client testserver.Client) api.GpaRecord {
	return testserver.Decode[api.GpaRecord](client.Get("/gpa/terms"))
}

func listLiveTermNames(record api.GpaRecord) []string {
	var names []string
	for _, term := range record.Terms {
		if term.DeletedRevision == nil {
			names = append(names, term.Name)
		}
	}
	return names
}

func newRejections(operation JSON, code api.GpaRejectionCode) []api.GpaRejection {
	operationID, _ := operation["id"].(string)
	return []api.GpaRejection{{OperationID: operationID, Code: code}}
}
